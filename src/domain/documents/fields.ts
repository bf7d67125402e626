/** The data of a Firestore document from the client, lite or Admin SDK. */
export type DocumentFields = Record<string, unknown>;

export function isRecord(value: unknown): value is DocumentFields {
  return typeof value === 'object' && value !== null;
}

export function readString(value: unknown): string | null {
  return typeof value === 'string' && value !== '' ? value : null;
}

export function readList<Item>(
  value: unknown,
  readItem: (item: unknown) => Item | null,
): Item[] {
  return Array.isArray(value)
    ? value.map(readItem).filter(item => item !== null)
    : [];
}

export function readEnum<Member extends string>(
  value: unknown,
  members: readonly Member[],
): Member | null {
  return members.includes(value as Member) ? (value as Member) : null;
}

/** Converts a Timestamp to whole milliseconds. The SDKs round differently. */
export function readTime(value: unknown): number | null {
  return isRecord(value) && typeof value.toMillis === 'function'
    ? Math.floor(value.toMillis())
    : null;
}

/** Replaces the `timeFields` of `fields` with Dates, stored as Timestamps. */
export function convertTimesToDates<Fields extends object>(
  fields: Fields,
  timeFields: readonly (keyof Fields)[],
): DocumentFields {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => {
      const isTime =
        timeFields.includes(name as keyof Fields) && typeof value === 'number';
      return [name, isTime ? new Date(value) : value];
    }),
  );
}
