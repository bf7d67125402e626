import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {AppServices} from '../services/dependencies.types';
import type {Unsubscribe} from '../services/service.types';
import type {JsonStorage} from './persistence/jsonStorage';
import type {RootState} from './rootReducer';

export type {RootState};

export interface StoreServices extends AppServices {
  activeProbe: {current: Promise<void> | null};
  jsonStorage: JsonStorage;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreServices,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<
  RootState,
  StoreServices,
  UnknownAction
>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};

/** Starts work that follows the store until the returned function is called. */
export type StoreListener = (
  store: AppStore,
  services: StoreServices,
) => Unsubscribe;
