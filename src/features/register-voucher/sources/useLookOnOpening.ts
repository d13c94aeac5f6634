import {useEffect} from 'react';
import {useDevice} from '../../../shared/device';
import {afterPaint, fireAndForget} from '../../../shared/lib';
import {useAppDispatch} from '../../../shared/store';
import {lookOnOpening} from '../library/search';

/** Looks at new photos each time the app opens. It hangs on the screens, so a background start skips it. */
export function useLookOnOpening() {
  const {system} = useDevice();
  const dispatch = useAppDispatch();
  useEffect(() => {
    const look = () => fireAndForget(afterPaint().then(() => dispatch(lookOnOpening())));
    look();
    return system.onForegroundChange(inForeground => inForeground && look());
  }, [dispatch, system]);
}
