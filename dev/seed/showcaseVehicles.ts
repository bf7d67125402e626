/** Codes of the seeded vehicles with fixed data. Telemetry never changes them. */
export const SHOWCASE_CODES = {
  /** 12%, `needs_swap`, the technician's urgent swap, photos, a long history. */
  scooter: 'SC-1042',
  /** `available`, with an inspection task assigned to the technician. */
  ebike: 'EB-0409',
  /** `damaged`: a pending report without severity and approved mirror damage. */
  moped: 'MP-0217',
  /** `needs_cleaning`, with an unassigned task and a report in every status. */
  car: 'CR-0031',
  /** `available`, without tasks or damage reports. */
  available: 'SC-1007',
  rented: 'EB-0422',
  withoutRentalPhotos: 'SC-1015',
  withoutBatteryReading: 'CR-0012',
  withTaskInProgress: 'EB-0431',
  withReleasedTask: 'SC-1063',
  damagedScooter: 'SC-1077',
  damagedEbike: 'EB-0448',
  scooterInspection: 'SC-1028',
  mopedInspection: 'MP-0204',
  carInspection: 'CR-0018',
  /** One of ten scooters on one coordinate, among 45 within 20 m. */
  stacked: 'SC-1501',
  /** At (0, 0), with an open task. */
  withoutPosition: 'SC-1099',
  /** Updated now, last seen 6 h ago. */
  withStalePosition: 'EB-0466',
  /** 1,200 km from its depot. */
  distant: 'MP-0230',
} as const;
