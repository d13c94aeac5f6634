import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {RootState, StoredPart} from '../../app';
import type {Device} from '../device';

export type {RootState};

export interface Vault {
  /** Resolves once that part of the state is stored, and rejects with the cause if it can't be. */
  save(part: StoredPart): Promise<void>;
  /** Removes everything stored, last good copies and rejected data too. */
  erase(): Promise<void>;
}

export interface Services {
  device: Device;
  vault: Vault;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
