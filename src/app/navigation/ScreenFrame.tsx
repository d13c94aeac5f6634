import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Covered} from '../../shared/ui';
import {CrashGuard} from '../CrashGuard';

export function ScreenFrame({onBack, children}: {onBack?(): void; children: ReactNode}) {
  return (
    <Covered covered={!useIsFocused()}>
      <CrashGuard onBack={onBack}>{children}</CrashGuard>
    </Covered>
  );
}
