import type {JsonEntries} from './jsonStorage';

/** The result has every key of `names`, with undefined for a missing entry. */
export function pickEntries<Source extends object>(
  source: Source,
  names: readonly (keyof Source & string)[],
): JsonEntries {
  return Object.fromEntries(names.map(name => [name, source[name]]));
}
