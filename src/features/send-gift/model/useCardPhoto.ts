import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {drawnFormatOf, type Photo, type Voucher} from '../../../entities/voucher';
import {useAppDispatch} from '../../../shared/store';
import {findCrop, type FoundCrop} from './findCrop';

export interface ShownPhoto {
  photo: Photo;
  onLoad(): void;
  onMissing(): void;
}

/** Whether the voucher's photo goes on its card, and how it is cut. */
export function useCardPhoto(voucher: Voucher) {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<FoundCrop>();
  const [choice, setChoice] = useState<boolean>();
  const [loaded, setLoaded] = useState(false);
  const [missing, setMissing] = useState(false);
  const photo = missing ? null : voucher.photo;
  const hasDrawnCode = drawnFormatOf(voucher) !== null;

  const unread = photo !== null && !found && (!photo.crop || !hasDrawnCode);
  const read = useEffectEvent(() => {
    if (photo) dispatch(findCrop(voucher, photo)).then(setFound, () => setMissing(true));
  });
  useEffect(() => {
    if (unread) read();
  }, [unread]);

  const crop = found?.crop ?? photo?.crop ?? null;
  const uncut = !unread && !crop;
  const needed = !hasDrawnCode && (voucher.barcodeValue === '' || found?.hasBarcode === true);
  const included = photo !== null && (needed || (choice ?? !(voucher.differsFromPhoto || uncut)));
  // Without a drawn code, even a photo that is switched off may turn out to be needed.
  const cropping = unread && (included || !hasDrawnCode);
  const shown = useMemo<ShownPhoto | null>(
    () =>
      photo && included && !unread
        ? {
            photo: {...photo, crop},
            onLoad: () => setLoaded(true),
            onMissing: () => setMissing(true),
          }
        : null,
    [photo, included, unread, crop],
  );

  return {
    shown,
    included,
    /** It is the only thing that scans, so it can't be left out. */
    needed,
    uncut,
    missing,
    cropping,
    /** The card on screen is complete, and can be captured. */
    ready: !cropping && (!shown || loaded),
    include(on: boolean) {
      setChoice(on);
      setLoaded(false);
    },
  };
}

export type CardPhoto = ReturnType<typeof useCardPhoto>;
