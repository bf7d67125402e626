import {weakMapMemoize} from '@reduxjs/toolkit';
import {isRecord} from '../../domain/documents/fields';
import {CHUNK_COUNT, getChunkIndex} from '../fleet/fleet.slice';
import type {StoredSlices} from '../rootActions';
import type {RootState} from '../store.types';
import type {JsonEntries} from './jsonStorage';

type CollectionName = 'reports' | 'tasks' | 'vehicles';

interface Entity {
  id: string;
}

/** The same entities give the same object, which storage does not write again. */
const buildChunk = weakMapMemoize((...entities: Entity[]) =>
  Object.fromEntries(entities.map(entity => [entity.id, entity])),
);

const buildChunks = weakMapMemoize((entitiesById: Record<string, Entity>) => {
  const groups = Array.from({length: CHUNK_COUNT}, (): Entity[] => []);
  for (const entity of Object.values(entitiesById)) {
    groups[getChunkIndex(entity.id)]?.push(entity);
  }
  return groups.map(entities => buildChunk(...entities));
});

function buildChunkEntries(
  name: CollectionName,
  chunks: object[],
): JsonEntries {
  return Object.fromEntries(
    chunks.map((chunk, index) => [`${name}/${index}`, chunk]),
  );
}

/** Splits the slices that grow with the depot, because Android cannot read an entry over 2 MB. */
export function splitChunkedSlices({
  damage: {reportsById, ...damage},
  fleet: {chunks, ...fleet},
  tasks: {tasksById, ...tasks},
}: Pick<RootState, 'damage' | 'fleet' | 'tasks'>): JsonEntries {
  return {
    damage,
    fleet,
    tasks,
    ...buildChunkEntries('reports', buildChunks(reportsById)),
    ...buildChunkEntries('vehicles', chunks),
    ...buildChunkEntries('tasks', buildChunks(tasksById)),
  };
}

/** A slice with a missing or corrupt entry is undefined. */
export function joinChunkedSlices(entries: JsonEntries): StoredSlices {
  function joinSlice(
    otherFields: unknown,
    name: CollectionName,
    joinChunks: (chunks: object[]) => object,
  ) {
    const chunks = Array.from(
      {length: CHUNK_COUNT},
      (_value, index) => entries[`${name}/${index}`],
    );
    return isRecord(otherFields) && chunks.every(isRecord)
      ? {...otherFields, ...joinChunks(chunks)}
      : undefined;
  }

  return {
    damage: joinSlice(entries.damage, 'reports', chunks => ({
      reportsById: Object.assign({}, ...chunks),
    })),
    fleet: joinSlice(entries.fleet, 'vehicles', chunks => ({chunks})),
    tasks: joinSlice(entries.tasks, 'tasks', chunks => ({
      tasksById: Object.assign({}, ...chunks),
    })),
  };
}
