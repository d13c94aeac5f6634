import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Inert, ScreenPresence, useJustChanged} from '../../shared/ui';
import {ScreenErrorBoundary} from '../ScreenErrorBoundary';

export function ScreenFrame({onBack, children}: {onBack?(): void; children: ReactNode}) {
  const focused = useIsFocused();
  const shown = useJustChanged(focused, false) ? 'justShown' : 'shown';
  return (
    <Inert covered={!focused}>
      <ScreenPresence value={focused ? shown : 'covered'}>
        <ScreenErrorBoundary onBack={onBack}>{children}</ScreenErrorBoundary>
      </ScreenPresence>
    </Inert>
  );
}
