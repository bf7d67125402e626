import moment from 'moment';
import type {HistoryEntry} from '../../domain/history';
import type {TimelineItem} from './localItems';

export type TimelineRow = {key: string} & (
  | {type: 'day'; dayStartMs: number}
  | ({type: 'entry'; isLastOfDay: boolean} & TimelineItem)
);

/** Merges both sources, newest first, under one row per day. The server's version of an entry wins. */
export function buildTimelineRows(
  serverEntries: HistoryEntry[],
  localItems: TimelineItem[],
): TimelineRow[] {
  const serverEntryIds = new Set(serverEntries.map(entry => entry.id));
  const items = [
    ...localItems.filter(({entry}) => !serverEntryIds.has(entry.id)).reverse(),
    ...serverEntries.map(entry => ({entry, isWaitingToSync: false})),
  ].sort((first, second) => second.entry.at - first.entry.at);

  const itemsByDayStartMs = new Map<number, TimelineItem[]>();
  for (const item of items) {
    const dayStartMs = moment(item.entry.at).startOf('day').valueOf();
    const dayItems = itemsByDayStartMs.get(dayStartMs) ?? [];
    dayItems.push(item);
    itemsByDayStartMs.set(dayStartMs, dayItems);
  }

  return [...itemsByDayStartMs].flatMap(
    ([dayStartMs, dayItems]): TimelineRow[] => [
      {type: 'day', key: `day/${dayStartMs}`, dayStartMs},
      ...dayItems.map((item, index): TimelineRow => ({
        ...item,
        type: 'entry',
        key: item.entry.id,
        isLastOfDay: index === dayItems.length - 1,
      })),
    ],
  );
}
