import {weakMapMemoize} from '@reduxjs/toolkit';
import {isRecord} from '../../domain/documents/fields';
import type {Task} from '../../domain/task';
import {CHUNK_COUNT, getChunkIndex} from '../fleet/fleet.slice';
import type {StoredSlices} from '../rootActions';
import type {RootState} from '../store.types';
import type {JsonEntries} from './jsonStorage';

type CollectionName = 'vehicles' | 'tasks';

/** The same tasks give the same object, which storage does not write again. */
const buildTaskChunk = weakMapMemoize((...tasks: Task[]) =>
  Object.fromEntries(tasks.map(task => [task.id, task])),
);

const buildTaskChunks = weakMapMemoize((tasksById: Record<string, Task>) => {
  const groups = Array.from({length: CHUNK_COUNT}, (): Task[] => []);
  for (const task of Object.values(tasksById)) {
    groups[getChunkIndex(task.id)]?.push(task);
  }
  return groups.map(tasks => buildTaskChunk(...tasks));
});

function buildChunkEntries(
  name: CollectionName,
  chunks: object[],
): JsonEntries {
  return Object.fromEntries(
    chunks.map((chunk, index) => [`${name}/${index}`, chunk]),
  );
}

/** Returns null unless every chunk is intact. */
function readChunks(name: CollectionName, entries: JsonEntries) {
  const chunks = Array.from(
    {length: CHUNK_COUNT},
    (_value, index) => entries[`${name}/${index}`],
  );
  return chunks.every(isRecord) ? chunks : null;
}

/** Splits the slices that grow with the depot, because Android cannot read an entry over 2 MB. */
export function splitChunkedSlices({
  fleet: {chunks, ...fleet},
  tasks: {tasksById, ...tasks},
}: Pick<RootState, 'fleet' | 'tasks'>): JsonEntries {
  return {
    fleet,
    tasks,
    ...buildChunkEntries('vehicles', chunks),
    ...buildChunkEntries('tasks', buildTaskChunks(tasksById)),
  };
}

/** A slice with a missing or corrupt entry is undefined. */
export function joinChunkedSlices(entries: JsonEntries): StoredSlices {
  const {fleet, tasks} = entries;
  const chunks = readChunks('vehicles', entries);
  const taskChunks = readChunks('tasks', entries);
  return {
    fleet: isRecord(fleet) && chunks ? {...fleet, chunks} : undefined,
    tasks:
      isRecord(tasks) && taskChunks
        ? {...tasks, tasksById: Object.assign({}, ...taskChunks)}
        : undefined,
  };
}
