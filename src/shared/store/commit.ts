import type {UnknownAction} from '@reduxjs/toolkit';
import type {AppThunk} from './types';

/**
 * Shows the changes at once, and stores them whole or not at all. If that fails, the state returns
 * to what storage holds and this rejects with the cause, for the caller to name.
 */
export const commit =
  (...changes: UnknownAction[]): AppThunk<Promise<void>> =>
  (dispatch, _, {persistence}) => {
    changes.forEach(change => dispatch(change));
    return persistence.flush();
  };
