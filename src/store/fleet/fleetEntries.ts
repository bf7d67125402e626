import {isRecord} from '../../domain/documents/fields';
import type {JsonEntries} from '../persistence/jsonStorage';
import {CHUNK_COUNT, type FleetState} from './fleet.slice';

const getChunkName = (chunkIndex: number) => `vehicles/${chunkIndex}`;

export function splitFleetIntoEntries({
  chunks,
  ...fleet
}: FleetState): JsonEntries {
  return {
    fleet,
    ...Object.fromEntries(
      chunks.map((chunk, index) => [getChunkName(index), chunk]),
    ),
  };
}

/** Returns undefined unless every chunk is intact: the cursor vouches for all of them. */
export function joinFleetEntries(entries: JsonEntries): unknown {
  const chunks = Array.from(
    {length: CHUNK_COUNT},
    (_value, index) => entries[getChunkName(index)],
  );
  return isRecord(entries.fleet) && chunks.every(isRecord)
    ? {...entries.fleet, chunks}
    : undefined;
}
