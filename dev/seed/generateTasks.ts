import type {Faker} from '@faker-js/faker';
import type {TaskCategory} from '../../src/domain/task';
import {HOUR_MS} from '../../src/domain/time';
import type {StateId} from '../../src/domain/vehicleState';
import {getTechnicianIds} from './operators';
import type {TaskSpec} from './seed.types';

const TASK_TEMPLATES: Partial<
  Record<StateId, {category: TaskCategory; notes: string[]}>
> = {
  needs_cleaning: {
    category: 'cleaning',
    notes: [
      'Sticker over the QR code.',
      'Rider reported a spilled drink.',
      'Covered in road salt.',
    ],
  },
  needs_swap: {
    category: 'battery_swap',
    notes: [
      '',
      'Battery latch is stiff. Press down before pulling.',
      'Drained faster than usual. Tag the old pack for testing.',
      'Busy corner, swap before the rush.',
    ],
  },
  in_inspection: {
    category: 'inspection',
    notes: ['Three short rides in a row ended early.', 'Monthly check.'],
  },
  in_maintenance: {
    category: 'maintenance',
    notes: ['Brakes squeal.', 'Front tyre keeps losing pressure.'],
  },
  charging: {
    category: 'charging',
    notes: ['Unplug at 90% and free the bay.', ''],
  },
  out_of_zone: {
    category: 'collection',
    notes: ['Left outside the service area.'],
  },
  needs_relocation: {
    category: 'relocation',
    notes: [
      'Blocking a curb ramp. City complaint.',
      'No rides for three days. Move it to a station.',
      'Parked in a loading zone.',
    ],
  },
  damaged: {category: 'repair', notes: ['Rider says it pulls to the left.']},
  vandalised: {
    category: 'collection',
    notes: ['Spray paint all over. Bring it to the workshop.'],
  },
  lost: {
    category: 'search',
    notes: ['Battery died here. Check the alley and the garage.'],
  },
  iot_fault: {
    category: 'iot_check',
    notes: ['Drops off the network every few minutes.'],
  },
  new_unregistered: {
    category: 'deployment',
    notes: ['Fit the QR plate and take a test ride.'],
  },
  on_hold: {
    category: 'other',
    notes: ['Taken out of service. Check whether it can go back.'],
  },
};

/** Returns the open task that `stateId` calls for, or no task. */
export function generateTasks(
  faker: Faker,
  stateId: StateId,
  branchId: string,
): TaskSpec[] {
  const template = TASK_TEMPLATES[stateId];
  if (!template) {
    return [];
  }
  const {arrayElement, maybe} = faker.helpers;
  const assigneeId = maybe(() => arrayElement(getTechnicianIds(branchId)));
  return [
    {
      category: template.category,
      note: arrayElement(template.notes),
      priority: arrayElement(['low', 'normal', 'normal', 'normal', 'high']),
      assigneeId,
      status:
        assigneeId && faker.datatype.boolean(0.3) ? 'in_progress' : 'open',
      dueInMs: maybe(
        () => arrayElement([-1.5, -0.5, 1, 2, 3, 5, 8, 24, 48]) * HOUR_MS,
        {probability: 0.7},
      ),
    },
  ];
}
