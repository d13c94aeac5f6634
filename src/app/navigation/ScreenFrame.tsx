import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Covered, ScreenPresence, useJustChanged} from '../../shared/ui';
import {CrashGuard} from '../CrashGuard';

export function ScreenFrame({onBack, children}: {onBack?(): void; children: ReactNode}) {
  const focused = useIsFocused();
  const shown = useJustChanged(focused, false) ? 'justShown' : 'shown';
  return (
    <Covered covered={!focused}>
      <ScreenPresence value={focused ? shown : 'covered'}>
        <CrashGuard onBack={onBack}>{children}</CrashGuard>
      </ScreenPresence>
    </Covered>
  );
}
