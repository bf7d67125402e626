import {findNextSwap, planSwap} from '../../src/domain/batterySwap';
import {buildTask, buildVehicle, DEPOT_CENTER} from '../support/builders';

const USER_ID = 'user-1';
const buildSwap = overrides =>
  buildTask({category: 'battery_swap', ...overrides});

describe('planSwap', () => {
  it.each([
    ['create', 'no task', []],
    ['create', 'only another category', [{category: 'cleaning'}]],
    ['claim', 'an unassigned swap', [{}]],
    ['claim', 'an own swap', [{assigneeId: USER_ID}]],
    [
      'resume',
      'an own started swap',
      [{}, {assigneeId: USER_ID, status: 'in_progress'}],
    ],
    ['assignedToOther', 'a colleague’s swap', [{assigneeId: 'user-2'}]],
    [
      'claim',
      'a colleague’s and an unassigned swap',
      [{assigneeId: 'user-2'}, {}],
    ],
  ])('returns %s for %s', (expectedType, _description, tasks) => {
    expect(planSwap(buildVehicle(), tasks.map(buildSwap), USER_ID).type).toBe(
      expectedType,
    );
  });

  it('refuses a car even when it has a swap task', () => {
    expect(planSwap({type: 'car'}, [buildSwap({})], USER_ID)).toEqual({
      type: 'notSwappable',
    });
  });
});

describe('findNextSwap', () => {
  it.each([
    ['near', 'unassigned', {}, {}],
    ['near', 'the user’s', {assigneeId: USER_ID}, {}],
    ['far', 'a colleague’s', {assigneeId: 'user-2'}, {}],
    ['far', 'another category', {category: 'cleaning'}, {}],
    ['far', 'on a rented vehicle', {}, {rentalStatus: 'rented'}],
    ['far', 'on a car', {}, {type: 'car'}],
    ['far', 'on a vehicle without a position', {}, {position: null}],
    ['far', 'on a removed vehicle', {vehicleId: 'removed'}, {}],
  ])(
    'returns the %s swap when the near task is %s',
    (expectedId, _description, taskOverrides, vehicleOverrides) => {
      const vehiclesById = {
        near: buildVehicle(vehicleOverrides),
        far: buildVehicle({position: {...DEPOT_CENTER, lat: 42}}),
      };

      const task = findNextSwap({
        openTasks: [
          buildSwap({vehicleId: 'far', priority: 'high'}),
          buildSwap({vehicleId: 'near', ...taskOverrides}),
        ],
        getVehicle: vehicleId => vehiclesById[vehicleId],
        userId: USER_ID,
        origin: DEPOT_CENTER,
      });

      expect(task.vehicleId).toBe(expectedId);
    },
  );
});
