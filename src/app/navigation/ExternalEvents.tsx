import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStatusActions} from '../../features/change-status';
import {useIncomingShares, useLookOnOpening} from '../../features/register-voucher';
import {followReminderTaps} from '../../features/remind';
import {SentQuestion} from '../../features/send-gift';
import type {StackRoutes} from '../../shared/routes';
import {useAppDispatch} from '../../shared/store';

/** Meets what comes from outside: a notification, a share, new photos, a return from a messenger. */
export function ExternalEvents({navigation}: {navigation: NavigationContainerRef<StackRoutes>}) {
  const dispatch = useAppDispatch();
  const statusActions = useStatusActions();
  useIncomingShares(navigation);
  useLookOnOpening();

  useEffect(
    () =>
      dispatch(
        followReminderTaps({
          openVoucher: id => navigation.navigate('Voucher', {id}),
          openList: ids => navigation.navigate('DueVouchers', {ids}),
        }),
      ),
    [dispatch, navigation],
  );

  return (
    <SentQuestion
      onSent={(voucher, changes) => {
        statusActions.offerUndo(voucher, changes);
        if (navigation.getCurrentRoute()?.name === 'Gift') navigation.goBack();
      }}
    />
  );
}
