import type {UnknownAction} from '@reduxjs/toolkit';
import type {AppThunk} from './types';

const commitWith =
  (options: {hurry: boolean}) =>
  (...changes: UnknownAction[]): AppThunk<Promise<void>> =>
  (dispatch, _, {persistence}) => {
    changes.forEach(change => dispatch(change));
    return persistence.flush(options);
  };

/**
 * Shows the changes at once, and stores them whole or not at all. If that fails, the state returns
 * to what storage holds and this rejects with the cause, for the caller to name.
 */
export const commit = commitWith({hurry: false});

/** `commit`, for a screen that has nothing to show until the changes are stored. */
export const commitNow = commitWith({hurry: true});
