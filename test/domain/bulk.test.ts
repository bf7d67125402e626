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
      duplicates: [scooter],
      inapplicable: [car],
    });
  });

  it.each(['cleaning', null])('skips nothing for the category %s', category => {
    expect(planBulkTasks(vehicles, category, openTasks).targets).toEqual(
      vehicles,
    );
  });
});
