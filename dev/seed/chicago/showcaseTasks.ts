import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../src/domain/time';
import type {TaskSpec} from '../seed.types';

export const SHOWCASE_TASKS = {
  scooter: [
    {
      category: 'battery_swap',
      priority: 'high',
      assigneeId: 'technician',
      note: 'At the bike rack by the coffee shop. Swap before the rush.',
      ageMs: 25 * MINUTE_MS,
      dueInMs: 50 * MINUTE_MS,
    },
    {
      category: 'cleaning',
      status: 'completed',
      assigneeId: 'colleague',
      note: 'Sticker over the QR code.',
      completionNote: 'Sticker removed. The code scans again.',
      ageMs: 43.5 * HOUR_MS,
    },
    {
      category: 'relocation',
      status: 'cancelled',
      note: 'No rides for two days.',
      ageMs: 3 * DAY_MS,
    },
    {
      category: 'inspection',
      status: 'completed',
      assigneeId: 'technician',
      completionNote: 'All good after the fender repair.',
      ageMs: 83.5 * HOUR_MS,
    },
  ],
  ebike: [
    {
      category: 'inspection',
      assigneeId: 'technician',
      note: 'Rider reported soft brakes.',
      dueInMs: 4 * HOUR_MS,
    },
  ],
  car: [
    {
      category: 'cleaning',
      note: 'Coffee spilled on the passenger seat.',
      dueInMs: -35 * MINUTE_MS,
    },
  ],
  inspection: [
    {
      category: 'inspection',
      priority: 'low',
      note: 'Monthly check.',
      dueInMs: DAY_MS,
    },
  ],
  inProgress: [
    {
      category: 'maintenance',
      status: 'in_progress',
      assigneeId: 'technician',
      note: 'Seat post slips. Replace the clamp.',
      dueInMs: 2 * HOUR_MS,
    },
  ],
  released: [
    {
      category: 'relocation',
      priority: 'high',
      note: 'In a private courtyard. The gate is locked after 6 pm.',
      releaseReason: 'no_access',
      dueInMs: -HOUR_MS,
    },
  ],
} satisfies Record<string, TaskSpec[]>;
