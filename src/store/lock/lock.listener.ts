import type {StoreListener} from '../store.types';

export const startLockKeySync: StoreListener = () => () => {};
