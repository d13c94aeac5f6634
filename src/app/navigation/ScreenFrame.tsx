import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {afterPaint} from '../../shared/lib';
import {useAppStore} from '../../shared/store';
import {Inert, ScreenFocusContext} from '../../shared/ui';
import {ScreenErrorBoundary} from '../ScreenErrorBoundary';

/** The app's store, except that a covered screen hears of a change after the top one has shown it. */
function useScreenStore() {
  const store = useAppStore();
  const navigation = useNavigation();
  return useMemo(
    () => ({
      ...store,
      subscribe: (listener: () => void) =>
        store.subscribe(() =>
          navigation.isFocused() ? listener() : void afterPaint().then(listener),
        ),
    }),
    [navigation, store],
  );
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
