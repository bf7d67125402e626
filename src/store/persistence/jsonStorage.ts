import {isRecord} from '../../domain/documents/fields';
import type {AppServices} from '../../services/dependencies.types';

export type JsonEntries = Record<string, unknown>;

/** JSON objects in key-value storage. Operations run in the order of their calls. */
export interface JsonStorage {
  /** Returns the entries under `prefix` by the rest of their key. A corrupt value is undefined. */
  readEntries(prefix: string): Promise<JsonEntries>;
  /** Writes, in one transaction, the values whose identity changed. */
  writeEntries(prefix: string, entries: JsonEntries): Promise<void>;
  removeEntries(prefix: string, names: string[]): Promise<void>;
  /** Removes every entry under `prefix` that is not under one of `retainedPrefixes`. */
  removePrefix(prefix: string, retainedPrefixes?: string[]): Promise<void>;
}

export function createJsonStorage({
  storage,
  crashReporter,
}: Pick<AppServices, 'storage' | 'crashReporter'>): JsonStorage {
  // Weak keys let the mirror of a depot that is no longer open be collected.
  const storedValuesByKey = new Map<string, WeakSet<object>>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  const markStored = (key: string, value: unknown) =>
    storedValuesByKey.set(key, new WeakSet([Object(value)]));
  const isStored = (key: string, value: unknown) =>
    storedValuesByKey.get(key)?.has(Object(value));
  const listKeys = async (prefix: string) =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  async function removeKeys(keys: string[]) {
    if (keys.length > 0) {
      keys.forEach(key => storedValuesByKey.delete(key));
      await storage.removeMany(keys);
    }
  }

  function parseValue(key: string, json: string | null): unknown {
    try {
      const value = JSON.parse(json ?? '');
      markStored(key, value);
      return isRecord(value) ? value : undefined;
    } catch {
      crashReporter.recordError(
        new Error(`A stored value of length ${json?.length} is not valid JSON`),
      );
      return undefined;
    }
  }

  return {
    readEntries: prefix =>
      enqueueOperation(async () => {
        const jsonByKey = await storage.getMany(await listKeys(prefix));
        return Object.fromEntries(
          Object.entries(jsonByKey).map(([key, json]) => [
            key.slice(prefix.length),
            parseValue(key, json),
          ]),
        );
      }),

    writeEntries: (prefix, entries) =>
      enqueueOperation(async () => {
        const changedEntries = Object.entries(entries).filter(
          ([name, value]) => !isStored(prefix + name, value),
        );
        if (changedEntries.length > 0) {
          await storage.setMany(
            Object.fromEntries(
              changedEntries.map(([name, value]) => [
                prefix + name,
                JSON.stringify(value),
              ]),
            ),
          );
          changedEntries.forEach(([name, value]) =>
            markStored(prefix + name, value),
          );
        }
      }),

    removeEntries: (prefix, names) =>
      enqueueOperation(() => removeKeys(names.map(name => prefix + name))),

    removePrefix: (prefix, retainedPrefixes = []) =>
      enqueueOperation(async () =>
        removeKeys(
          (await listKeys(prefix)).filter(
            key => !retainedPrefixes.some(retained => key.startsWith(retained)),
          ),
        ),
      ),
  };
}
