import {createAction} from '@reduxjs/toolkit';
import type {Operator} from '../domain/organization';
import type {RefreshRefusalReason} from '../services/firebase/backend.types';

/** Slice states read from storage, by slice name. */
export type StoredSlices = Record<string, unknown>;

export const deviceDataRestored = createAction<{storedSlices: StoredSlices}>(
  'root/deviceDataRestored',
);

export const sessionStarted = createAction<{
  operator: Operator;
  storedSlices: StoredSlices;
}>('root/sessionStarted');

/** The payload is null when the user asked to sign out. */
export const sessionEnded = createAction<RefreshRefusalReason | null>(
  'root/sessionEnded',
);

/** `depotId` is null for a branch without depots, and both IDs when no branch remains. */
export const depotOpened = createAction<{
  branchId: string | null;
  depotId: string | null;
  storedSlices: StoredSlices;
}>('root/depotOpened');
