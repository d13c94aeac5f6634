import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {StoredData, UnreadableData} from '../../entities/stored-data';
import type {Failure} from '../../shared/lib';

interface Repairs {
  restored: boolean;
  /** A part other than the vouchers had no good copy, and starts afresh. */
  reset: boolean;
  rejected: number;
}

export type LoadFailure = UnreadableData['reason'] | Failure;

interface StorageStatus {
  loaded: boolean;
  loadFailure: LoadFailure | null;
  /** What loading had to mend, until the user has been told. */
  repairs: Repairs | null;
}

declare module '../../shared/store' {
  interface RootState {
    storage: StorageStatus;
  }
}

const initialState: StorageStatus = {loaded: false, loadFailure: null, repairs: null};

const slice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    loadStarted: () => initialState,
    loadFailed(state, {payload}: PayloadAction<LoadFailure>) {
      state.loadFailure = payload;
    },
    loadSucceeded(state, {payload}: PayloadAction<Repairs>) {
      state.loaded = true;
      state.repairs = Object.values(payload).some(Boolean) ? payload : null;
    },
    repairsAcknowledged(state) {
      state.repairs = null;
    },
  },
});

export const storageReducer = slice.reducer;
export const {loadStarted, loadFailed, loadSucceeded, repairsAcknowledged} = slice.actions;

/** A write failed, and the state returns to what storage holds. */
export const rolledBack = createAction<StoredData>('storage/rolledBack');
