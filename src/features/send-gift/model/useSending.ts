import {useState} from 'react';
import {failureOf, type Failure} from '../../../shared/lib';
import {selectToday, useAppDispatch, useAppSelector} from '../../../shared/store';
import {handOffGift, type Gift} from './handOff';
import {selectOpeningChannels, type Channel} from './sentQuestion';
import type {CardPhoto} from './useCardPhoto';
import {warningsFor} from './warnings';

/** What stands between a tap and its messenger. */
type Hitch =
  | {kind: 'cardUnready' | 'warnings'; channel: Channel}
  | {kind: 'cardRefused' | 'notOpened'; cause: Failure};

export function useSending(gift: Gift, photo: CardPhoto) {
  const dispatch = useAppDispatch();
  const opening = useAppSelector(selectOpeningChannels);
  const warnings = warningsFor(gift.voucher, gift.message, photo, useAppSelector(selectToday));
  const [hitch, setHitch] = useState<Hitch>();
  const cancel = () => setHitch(undefined);

  function handOff(channel: Channel, card = gift.card) {
    cancel();
    dispatch(handOffGift({...gift, card}, channel)).catch(error => {
      // Without a number, the text alone would be no gift.
      const textCanGo = channel === 'sms' && card !== null && gift.voucher.barcodeValue !== '';
      setHitch({kind: textCanGo ? 'cardRefused' : 'notOpened', cause: failureOf(error)});
    });
  }

  return {
    opening,
    warnings,
    hitch,
    cancel,
    send(channel: Channel) {
      if (!photo.ready) setHitch({kind: 'cardUnready', channel});
      else if (warnings.length > 0) setHitch({kind: 'warnings', channel});
      else handOff(channel);
    },
    sendAnyway: (channel: Channel) => handOff(channel),
    sendTextAlone: () => handOff('sms', null),
  };
}
