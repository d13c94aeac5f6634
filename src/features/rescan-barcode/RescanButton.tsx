import {useState} from 'react';
import {readVouchers} from '../../entities/reading';
import type {BarcodeFormat, Photo} from '../../entities/voucher';
import {recognizeInTime, useDevice} from '../../shared/device';
import {useStrings} from '../../shared/i18n';
import {selectToday, useAppSelector} from '../../shared/store';
import {LabelledField, Chip, useAsyncPress, Spinner, type FieldNote} from '../../shared/ui';

interface Props {
  photo: Photo;
  onFound(value: string, format: BarcodeFormat): void;
}

export function RescanButton({photo, onFound}: Props) {
  const {edit, form, review} = useStrings();
  const {photos, recognizer} = useDevice();
  const today = useAppSelector(selectToday);
  const [outcome, setOutcome] = useState<FieldNote>();

  const [rescan, busy] = useAsyncPress(async () => {
    const recognized = await recognizeInTime(recognizer, photos.uriOf(photo.name));
    const [found, ...others] = readVouchers(recognized, {today}).readings;
    if (!found.barcodeValue) return setOutcome({text: edit.rescanNone, problem: true});
    onFound(found.barcodeValue, found.barcodeFormat);
    const unsure = others.length > 0 || found.unsure.includes('barcodeValue');
    setOutcome({text: unsure ? form.pleaseCheck : edit.rescanFound});
  });

  if (busy) return <Spinner label={review.reading} />;
  return (
    <LabelledField note={outcome}>
      <Chip label={edit.rescan} onPress={rescan} />
    </LabelledField>
  );
}
