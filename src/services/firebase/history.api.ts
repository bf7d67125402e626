import {where, type QueryConstraint} from 'firebase/firestore/lite';
import {parseDamageReport} from '../../domain/documents/damageReportDocument';
import {
  parseLockEvent,
  parseRental,
  parseStateChange,
} from '../../domain/documents/eventDocuments';
import {parseTask} from '../../domain/documents/taskDocument';
import {
  buildDamageReportedEntry,
  buildDamageReviewedEntry,
  buildLockEventEntry,
  buildStateChangeEntry,
  buildTaskClosedEntry,
  buildTaskCreatedEntry,
  type HistoryEntry,
} from '../../domain/history';
import type {HistoryApi} from './backend.types';
import {combineResults} from './combineResults';
import type {FirebaseClient} from './firebaseClient';
import {mergePages} from './mergePages';
import {
  buildVehicleConstraints,
  fetchFirstPage,
  type CollectionReader,
} from './queries';

const RENTAL_READER = {collectionName: 'rentals', parseDocument: parseRental};
const COMPLETED_FILTER = where('status', '==', 'completed');
const CANCELLED_FILTER = where('status', '==', 'cancelled');
const REVIEWED_FILTER = where('reviewedAt', '>', new Date(0));

export function createHistoryApi(client: FirebaseClient): HistoryApi {
  function fetchEntries<Item>(
    collectionName: string,
    constraints: QueryConstraint[],
    parseItem: CollectionReader<Item>['parseDocument'],
    buildEntry: (item: Item) => HistoryEntry,
  ) {
    const reader: CollectionReader<HistoryEntry> = {
      collectionName,
      parseDocument(id, fields) {
        const item = parseItem(id, fields);
        return item === null ? null : buildEntry(item);
      },
    };
    return fetchFirstPage(client, reader, constraints);
  }

  return {
    async fetchLastRental(scope) {
      const result = await fetchFirstPage(
        client,
        RENTAL_READER,
        buildVehicleConstraints(scope, 'endedAt'),
        1,
      );
      return result.status === 'ok'
        ? {status: 'ok', value: result.value.items[0] ?? null}
        : result;
    },

    async fetchHistory(scope) {
      const sortBy = (timeField: string) =>
        buildVehicleConstraints(scope, timeField);
      const firstPages = combineResults(
        await Promise.all([
          fetchEntries(
            'stateChanges',
            sortBy('at'),
            parseStateChange,
            buildStateChangeEntry,
          ),
          fetchEntries(
            'lockEvents',
            sortBy('at'),
            parseLockEvent,
            buildLockEventEntry,
          ),
          fetchEntries(
            'tasks',
            [COMPLETED_FILTER, ...sortBy('completedAt')],
            parseTask,
            buildTaskClosedEntry,
          ),
          fetchEntries(
            'tasks',
            [CANCELLED_FILTER, ...sortBy('updatedAt')],
            parseTask,
            buildTaskClosedEntry,
          ),
          fetchEntries(
            'tasks',
            sortBy('createdAt'),
            parseTask,
            buildTaskCreatedEntry,
          ),
          fetchEntries(
            'damageReports',
            [REVIEWED_FILTER, ...sortBy('reviewedAt')],
            parseDamageReport,
            buildDamageReviewedEntry,
          ),
          fetchEntries(
            'damageReports',
            sortBy('createdAt'),
            parseDamageReport,
            buildDamageReportedEntry,
          ),
        ]),
      );
      return firstPages.status === 'ok'
        ? mergePages(firstPages.value)
        : firstPages;
    },
  };
}
