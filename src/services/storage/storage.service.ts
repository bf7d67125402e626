import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from './storage.types';

/** Each `databaseName` is a separate SQLite file. */
export function createKeyValueStorage(databaseName: string): KeyValueStorage {
  return createAsyncStorage(databaseName);
}
