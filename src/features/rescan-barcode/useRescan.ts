import {useEffect, useEffectEvent, useState} from 'react';
import type {Code, Reading} from '../../entities/reading';
import type {Voucher} from '../../entities/voucher';
import {useAppDispatch} from '../../shared/store';
import {useAsyncPress} from '../../shared/ui';
import {readAgain} from './readAgain';

interface Outcome {
  found: Reading;
  codeAtStart: string;
}

/** `code` is what the form holds now. One that is typed while the photo is read stays. */
export function useRescan(
  voucher: Voucher | undefined,
  code: string,
  onFound: (code: Code) => void,
) {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<Outcome>();

  const [start, busy] = useAsyncPress(async () => {
    if (!voucher?.photo) return;
    setOutcome(undefined);
    setOutcome({found: await dispatch(readAgain(voucher, voucher.photo)), codeAtStart: code});
  });

  const fillIn = useEffectEvent(({found, codeAtStart}: Outcome) => {
    const {barcodeValue: value, barcodeFormat: format} = found;
    if (value && code === codeAtStart) onFound({value, format});
  });
  useEffect(() => {
    if (outcome) fillIn(outcome);
  }, [outcome]);

  return {
    start,
    busy,
    found: outcome?.found,
    /** The code is still as the rescan left it. */
    isCurrent: code === (outcome?.found.barcodeValue || outcome?.codeAtStart),
  };
}
