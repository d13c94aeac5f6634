import type {UnknownAction} from '@reduxjs/toolkit';
import {useCallback} from 'react';
import {useStrings} from '../i18n';
import {failureOf} from '../lib';
import {commit, useAppDispatch, type AppThunk} from '../store';
import {useToast} from './Toast';

/**
 * For a change that the user makes: an action, or a thunk that commits. If it can't be stored, a
 * snackbar names the cause. Resolves to whether it was stored.
 */
export function useCommit() {
  const dispatch = useAppDispatch();
  const {common} = useStrings();
  const toast = useToast();
  return useCallback(
    async (change: UnknownAction | AppThunk<Promise<unknown>>) => {
      try {
        await dispatch(typeof change === 'function' ? change : commit(change));
        return true;
      } catch (error) {
        toast(common.notSaved(common.cause(failureOf(error))));
        return false;
      }
    },
    [common, dispatch, toast],
  );
}
