import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {Store} from '@reduxjs/toolkit';
import {useMemo, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {afterPaint} from '../../shared/lib';
import {useAppStore} from '../../shared/store';
import {Inert, ScreenFocusContext} from '../../shared/ui';
import {ScreenErrorBoundary} from '../ScreenErrorBoundary';

/** The app's store, except that a covered screen hears of a change after the top one has shown it. */
function lateUnless(isFocused: () => boolean, store: Store): Store {
  let painted: Promise<void> | undefined;
  const whenPainted = () => (painted ??= afterPaint().then(() => (painted = undefined)));
  return {
    ...store,
    subscribe: listener =>
      store.subscribe(() => (isFocused() ? listener() : void whenPainted().then(listener))),
  };
}

function useScreenStore() {
  const store = useAppStore();
  const navigation = useNavigation();
  return useMemo(() => lateUnless(navigation.isFocused, store), [navigation, store]);
}

export function ScreenFrame({onBack, children}: {onBack?(): void; children: ReactNode}) {
  const focused = useIsFocused();
  return (
    <Provider store={useScreenStore()}>
      <Inert covered={!focused}>
        <ScreenFocusContext value={focused}>
          <ScreenErrorBoundary onBack={onBack}>{children}</ScreenErrorBoundary>
        </ScreenFocusContext>
      </Inert>
    </Provider>
  );
}
