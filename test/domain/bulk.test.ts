import {planBulkState, planBulkTasks} from '../../src/domain/bulk';
import {buildTask, buildVehicle} from '../support/builders';

const scooter = buildVehicle();
const car = buildVehicle({type: 'car', rentalStatus: 'reserved'});
const rentedMoped = buildVehicle({type: 'moped', rentalStatus: 'rented'});
const vehicles = [scooter, car, rentedMoped];

describe('planBulkState', () => {
  it.each([
    [false, [scooter, car]],
    [true, vehicles],
  ])(
    'selects the targets when includesRented is %s',
    (includesRented, targets) => {
      expect(planBulkState(vehicles, includesRented)).toEqual({
        targets,
        rentedVehicles: [rentedMoped],
      });
    },
  );
});

describe('planBulkTasks', () => {
  const openTasks = new Map([
    [scooter.id, [buildTask({category: 'battery_swap'})]],
  ]);

  it('skips existing swaps and vehicles without a swappable battery', () => {
    expect(planBulkTasks(vehicles, 'battery_swap', openTasks)).toEqual({
      targets: [rentedMoped],
      deferredCount: 0,
      duplicates: [scooter],
      inapplicable: [car],
    });
  });

  it('applies the limit after skipping vehicles', () => {
    const eligibleVehicles = Array.from({length: 203}, () => buildVehicle());

    const plan = planBulkTasks(
      [scooter, ...eligibleVehicles],
      'battery_swap',
      openTasks,
    );

    expect(plan).toMatchObject({
      targets: eligibleVehicles.slice(0, 200),
      deferredCount: 3,
    });
  });

  it.each(['cleaning', null])('skips nothing for the category %s', category => {
    expect(planBulkTasks(vehicles, category, openTasks).targets).toEqual(
      vehicles,
    );
  });
});
