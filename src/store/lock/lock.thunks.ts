import type {AppThunk} from '../store.types';

export function eraseLockKeys(_userId: string): AppThunk<Promise<void>> {
  return async () => {};
}
