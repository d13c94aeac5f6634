import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Inert, ScreenFocusContext} from '../../shared/ui';
import {ScreenErrorBoundary} from '../ScreenErrorBoundary';

export function ScreenFrame({onBack, children}: {onBack?(): void; children: ReactNode}) {
  const focused = useIsFocused();
  return (
    <Inert covered={!focused}>
      <ScreenFocusContext value={focused}>
        <ScreenErrorBoundary onBack={onBack}>{children}</ScreenErrorBoundary>
      </ScreenFocusContext>
    </Inert>
  );
}
