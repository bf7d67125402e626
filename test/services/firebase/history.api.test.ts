import {MINUTE_MS} from '../../../src/domain/time';
import {BASE_TIME_MS} from '../../support/builders';
import {addLockEvent, addStateChange} from '../../support/historyEvents';
import {createTestDepot} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';

let depot, vehicle, phone;

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle();
  phone = await startSignedInPhone(await depot.addUser());
});

async function fetchAllPages() {
  const scope = {branchId: depot.branchId, vehicleId: vehicle.id};
  const pages = [];
  let fetchPage = () => phone.getServices().backend.history.fetchHistory(scope);
  while (fetchPage) {
    const {value: page} = await fetchPage();
    pages.push(page.items);
    fetchPage = page.fetchNextPage;
  }
  return pages;
}

describe('fetchHistory', () => {
  it('orders entries of every kind across pages', async () => {
    const entryWriters = [
      at => addStateChange(vehicle, {at}),
      at => addLockEvent(vehicle, {at}),
      at => addStateChange(vehicle, {at}),
      createdAt => depot.addTask(vehicle, {createdAt}),
      createdAt => depot.addDamageReport(vehicle, {createdAt}),
    ];
    const expectedTimes = Array.from(
      {length: 110},
      (_, index) => BASE_TIME_MS - index * MINUTE_MS,
    );
    await Promise.all(
      expectedTimes.map((at, index) =>
        entryWriters[index % entryWriters.length](at),
      ),
    );

    const pages = await fetchAllPages();

    expect(pages.length).toBeGreaterThan(2);
    expect(pages.flat().map(entry => entry.at)).toEqual(expectedTimes);
  });

  it('excludes the entries of other vehicles', async () => {
    await addStateChange(await depot.addVehicle({code: 'SC-2000'}));
    await addLockEvent(vehicle);

    expect(await fetchAllPages()).toMatchObject([[{kind: 'lockEvent'}]]);
  });

  it('dates a completed task by its completion, not by the time it synced', async () => {
    const completedAt = BASE_TIME_MS + MINUTE_MS;
    await depot.addTask(vehicle, {
      status: 'completed',
      completedAt,
      updatedAt: Date.now(),
    });

    const [[newestEntry]] = await fetchAllPages();

    expect(newestEntry).toMatchObject({kind: 'taskCompleted', at: completedAt});
  });
});
