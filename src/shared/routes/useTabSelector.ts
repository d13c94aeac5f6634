import {useNavigation, useRoute} from '@react-navigation/native';
import {useMemo, useSyncExternalStore} from 'react';
import {useAppStore, type RootState} from '../store';

/** Reads the state afresh only while `isLive`, and otherwise gives what it read last. */
function heldUnless(isLive: () => boolean, getState: () => RootState) {
  let state = getState();
  return () => (isLive() ? (state = getState()) : state);
}

/**
 * Reads the store for one of the four tabs, through a memoised selector. While another tab is
 * showing it keeps its last value, so that a change sorts and redraws one list and not three.
 */
export function useTabSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useAppStore();
  const navigation = useNavigation();
  const {key} = useRoute();

  const {subscribe, getState} = useMemo(() => {
    function isShowing() {
      const tabs = navigation.getState();
      return tabs?.routes[tabs.index]?.key === key;
    }
    return {
      getState: heldUnless(isShowing, store.getState),
      subscribe(listener: () => void) {
        const subscriptions = [
          store.subscribe(listener),
          navigation.addListener('focus', listener),
        ];
        return () => subscriptions.forEach(unsubscribe => unsubscribe());
      },
    };
  }, [key, navigation, store]);

  return useSyncExternalStore(subscribe, () => selector(getState()));
}
