import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Device} from '../device';
import type {Environment} from './environment';

/** Each slice declares its own part of this, so that no layer imports from one above it. */
export interface RootState {
  environment: Environment;
}

export interface Persistence {
  /**
   * Resolves once the present state is stored. On a failure the state has been rolled back. The
   * write lets the screen show the change first, unless told to hurry.
   */
  flush(options?: {hurry: boolean}): Promise<void>;
  /** Like `flush`, but first removes every row, which works on a full disk too. */
  purge(): Promise<void>;
}

export interface Services {
  device: Device;
  persistence: Persistence;
  /** The names of the photos that were taken in, and whose vouchers are still to be saved. */
  unsavedPhotosOf(state: RootState): string[];
  /** Lets the screen show a change first. With the app out of sight, it doesn't wait. */
  yieldToScreen(): Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
