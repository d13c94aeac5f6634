import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Provider} from 'react-redux';
import {Inert, ScreenFocusContext} from '../../shared/ui';
import {ScreenErrorBoundary} from '../ScreenErrorBoundary';
import {useScreenStore} from './useScreenStore';

export function ScreenFrame({onBack, children}: {onBack?(): void; children: ReactNode}) {
  const focused = useIsFocused();
  return (
    <Provider store={useScreenStore(focused)}>
      <Inert covered={!focused}>
        <ScreenFocusContext value={focused}>
          <ScreenErrorBoundary onBack={onBack}>{children}</ScreenErrorBoundary>
        </ScreenFocusContext>
      </Inert>
    </Provider>
  );
}
