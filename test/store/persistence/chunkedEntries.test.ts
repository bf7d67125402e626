import {MAX_NOTE_LENGTH} from '../../../src/domain/limits';
import {unresolvedReportsReceived} from '../../../src/store/damage/damage.slice';
import {fleetLoaded} from '../../../src/store/fleet/fleet.slice';
import {
  joinChunkedSlices,
  splitChunkedSlices,
} from '../../../src/store/persistence/chunkedEntries';
import {rootReducer} from '../../../src/store/rootReducer';
import {openTasksReceived} from '../../../src/store/tasks/tasks.slice';
import {
  buildDamageReport,
  buildTask,
  buildVehicle,
} from '../../support/builders';

const vehicles = Array.from({length: 10_000}, () => buildVehicle());
const tasks = Array.from({length: 2000}, () =>
  buildTask({note: 'x'.repeat(MAX_NOTE_LENGTH)}),
);
const reports = Array.from({length: 2000}, () =>
  buildDamageReport({notes: 'x'.repeat(MAX_NOTE_LENGTH)}),
);
const state = [
  unresolvedReportsReceived({reports, subscribedAt: 1}),
  fleetLoaded({vehicles, cursorMs: 1}),
  openTasksReceived({tasks, subscribedAt: 1}),
].reduce(rootReducer, undefined);

describe('the mirror of 10,000 vehicles, 2,000 tasks and 2,000 reports', () => {
  const entries = splitChunkedSlices(state);

  it('has no entry over 200 kB', () => {
    const lengths = Object.values(entries).map(
      entry => JSON.stringify(entry).length,
    );

    expect(Math.max(...lengths)).toBeLessThan(200_000);
  });

  it('is restored from its entries', () => {
    expect(joinChunkedSlices(entries)).toEqual({
      damage: state.damage,
      fleet: state.fleet,
      tasks: state.tasks,
    });
  });

  it('replaces one chunk when one task closes', () => {
    const action = openTasksReceived({tasks: tasks.slice(1), subscribedAt: 1});

    const nextEntries = splitChunkedSlices(rootReducer(state, action));

    const replacedNames = Object.keys(entries).filter(
      name => name.includes('/') && nextEntries[name] !== entries[name],
    );
    expect(replacedNames).toHaveLength(1);
  });

  it.each([
    ['vehicles/3', 'fleet', 'tasks'],
    ['tasks/3', 'tasks', 'fleet'],
  ])('without %s loses only the %s slice', (entryName, lostName, keptName) => {
    const slices = joinChunkedSlices({...entries, [entryName]: undefined});

    expect(slices[lostName]).toBeUndefined();
    expect(slices[keptName]).toBeDefined();
  });
});
