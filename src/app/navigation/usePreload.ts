import {useEffect} from 'react';
import {loadBarcodeDrawing} from '../../entities/voucher';
import {fireAndForget} from '../../shared/lib';

const AFTER_FIRST_SCREEN_MS = 500;

/** Loads what later screens need. It hangs on the screens, so a background start skips it. */
export function usePreload() {
  useEffect(() => {
    const timer = setTimeout(() => fireAndForget(loadBarcodeDrawing()), AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
}
