import {buildTaskCreatedEntry} from '../../../src/domain/history';
import {buildTimelineRows} from '../../../src/features/history/timelineRows';
import {buildTask} from '../../support/builders';

function buildEntry(localTime: string) {
  return buildTaskCreatedEntry(
    buildTask({createdAt: new Date(localTime).getTime()}),
  );
}

describe('buildTimelineRows', () => {
  it('starts a new day at local midnight', () => {
    const entries = [
      '2026-01-15T09:00',
      '2026-01-15T00:00',
      '2026-01-14T23:59',
    ].map(buildEntry);

    expect(buildTimelineRows(entries, [])).toMatchObject([
      {type: 'day', dayStartMs: new Date(2026, 0, 15).getTime()},
      {entry: entries[0], isLastOfDay: false},
      {entry: entries[1], isLastOfDay: true},
      {type: 'day', dayStartMs: new Date(2026, 0, 14).getTime()},
      {entry: entries[2], isLastOfDay: true},
    ]);
  });

  it('sorts an unsent entry among the server’s entries', () => {
    const [newest, unsent, oldest] = [
      '2026-01-15T11:00',
      '2026-01-15T10:00',
      '2026-01-15T09:00',
    ].map(buildEntry);

    const rows = buildTimelineRows(
      [newest, oldest],
      [{entry: unsent, isWaitingToSync: true}],
    );

    expect(rows.slice(1).map(row => row.entry)).toEqual([
      newest,
      unsent,
      oldest,
    ]);
  });

  it('shows an entry once, as synced, when the server has it but the reply was lost', () => {
    const entry = buildEntry('2026-01-15T09:00');

    const rows = buildTimelineRows([entry], [{entry, isWaitingToSync: true}]);

    expect(rows).toMatchObject([
      {type: 'day'},
      {entry, isWaitingToSync: false},
    ]);
  });
});
