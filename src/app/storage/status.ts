import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Failure} from '../../shared/lib';

interface Repairs {
  restored: boolean;
  rejected: number;
}

interface StorageStatus {
  /** What loading had to mend, until the user has been told. */
  repairs: Repairs | null;
  /** The first of a run of failures. `handled` when the screen that was saving reports it. */
  writeFailure: Failure | 'handled' | null;
}

const initialState: StorageStatus = {repairs: null, writeFailure: null};

const slice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    dataRepaired(state, {payload}: PayloadAction<Repairs>) {
      state.repairs = payload;
    },
    repairsAcknowledged(state) {
      state.repairs = null;
    },
    writeFailed(state, {payload}: PayloadAction<Failure | 'handled'>) {
      state.writeFailure ??= payload;
    },
    writeSucceeded(state) {
      state.writeFailure = null;
    },
  },
});

export const storageReducer = slice.reducer;
export const {dataRepaired, repairsAcknowledged, writeFailed, writeSucceeded} = slice.actions;
