import {useState} from 'react';
import {readBarcode} from '../../entities/reading';
import type {BarcodeFormat, Photo} from '../../entities/voucher';
import {recognizeInTime, useDevice} from '../../shared/device';
import {useStrings} from '../../shared/i18n';
import {LabelledField, Chip, useAsyncPress, Spinner, type FieldNote} from '../../shared/ui';

interface Props {
  photo: Photo;
  onFound(value: string, format: BarcodeFormat): void;
}

export function RescanButton({photo, onFound}: Props) {
  const {edit, form, review} = useStrings();
  const {photos, recognizer} = useDevice();
  const [outcome, setOutcome] = useState<FieldNote>();

  const [rescan, busy] = useAsyncPress(async () => {
    const found = readBarcode(await recognizeInTime(recognizer, photos.uriOf(photo.name)));
    if (!found.value) return setOutcome({text: edit.rescanNone, problem: true});
    onFound(found.value, found.format);
    setOutcome({text: found.unsure ? form.pleaseCheck : edit.rescanFound});
  });

  if (busy) return <Spinner label={review.reading} />;
  return (
    <LabelledField note={outcome}>
      <Chip label={edit.rescan} onPress={rescan} />
    </LabelledField>
  );
}
