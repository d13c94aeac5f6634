import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import {useMoves} from '../../features/move-voucher';
import {followReminderTaps} from '../../features/remind';
import {SentQuestion} from '../../features/send-gift';
import type {StackRoutes} from '../../shared/routes';
import {useAppDispatch} from '../../shared/store';

/** Meets a user who comes in from outside the app: from a notification, or back from a messenger. */
export function Arrivals({routes}: {routes: NavigationContainerRef<StackRoutes>}) {
  const dispatch = useAppDispatch();
  const moves = useMoves();

  useEffect(
    () =>
      dispatch(
        followReminderTaps(id =>
          id ? routes.navigate('Voucher', {id}) : routes.navigate('Alerts'),
        ),
      ),
    [dispatch, routes],
  );

  return (
    <SentQuestion
      onSent={(voucher, {at, message}) => {
        moves.markGifted(voucher, at, message);
        if (routes.getCurrentRoute()?.name === 'Gift') routes.goBack();
      }}
    />
  );
}
