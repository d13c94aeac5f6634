import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Covered, JustShown, useJustChanged} from '../../shared/ui';
import {CrashGuard} from '../CrashGuard';

export function ScreenFrame({onBack, children}: {onBack?(): void; children: ReactNode}) {
  const focused = useIsFocused();
  const justShown = useJustChanged(focused, false);
  return (
    <Covered covered={!focused}>
      <JustShown value={justShown}>
        <CrashGuard onBack={onBack}>{children}</CrashGuard>
      </JustShown>
    </Covered>
  );
}
