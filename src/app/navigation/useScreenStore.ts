import {useNavigation} from '@react-navigation/native';
import type {Store} from '@reduxjs/toolkit';
import {useLayoutEffect, useMemo} from 'react';
import {useAppStore} from '../../shared/store';

/** Time for the top screen to store a change and show it. */
const COVERED_DELAY_MS = 100;

function lateUnless(isFocused: () => boolean, store: Store) {
  const behind = new Set<() => void>();
  function catchUp() {
    const listeners = [...behind];
    behind.clear();
    listeners.forEach(listener => listener());
  }
  const subscribe: Store['subscribe'] = listener =>
    store.subscribe(() => {
      if (isFocused()) return listener();
      if (behind.size === 0) setTimeout(catchUp, COVERED_DELAY_MS);
      behind.add(listener);
    });
  return {store: {...store, subscribe}, catchUp};
}

/** The app's store, except that a covered screen hears of a change late, or as it is uncovered. */
export function useScreenStore(focused: boolean): Store {
  const appStore = useAppStore();
  const navigation = useNavigation();
  const {store, catchUp} = useMemo(
    () => lateUnless(navigation.isFocused, appStore),
    [navigation, appStore],
  );
  useLayoutEffect(() => (focused ? catchUp() : undefined), [catchUp, focused]);
  return store;
}
