import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {AddSheet, OpenAddSheetContext} from '../../features/register-voucher';
import {PermissionDialog} from '../../features/remind';
import type {RouteProps} from '../../shared/routes';

interface Props extends RouteProps<'Tabs'> {
  children: ReactNode;
}

/** These show only while no screen is on top, so the question waits for the end of a review. */
export function TabOverlays({route, navigation, children}: Props) {
  const focused = useIsFocused();
  // Kept out of the route, since a change to that redraws every tab.
  const [adding, setAdding] = useState(false);
  const retaking = route.params?.retaking;
  const open = useCallback(() => setAdding(true), []);

  function close() {
    setAdding(false);
    if (retaking) navigation.setParams({retaking: false});
  }

  return (
    <OpenAddSheetContext value={open}>
      {children}
      {focused && (adding || retaking ? <AddSheet onClose={close} /> : <PermissionDialog />)}
    </OpenAddSheetContext>
  );
}
