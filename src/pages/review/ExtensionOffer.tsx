import {parseTypedDate} from '../../entities/voucher';
import {selectExtendedBy, useImportActions, type ImportItem} from '../../features/register-voucher';
import {useDates, useStrings} from '../../shared/i18n';
import {selectToday, useAppSelector} from '../../shared/store';
import {Chip, Notice} from '../../shared/ui';

interface Props {
  item: ImportItem;
  /** The form's date, since the user may have corrected the one that was read. */
  typedDate: string;
  onDone(): void;
}

/** Offers to update the saved voucher that has this code and an earlier date. */
export function ExtensionOffer({item, typedDate, onDone}: Props) {
  const {review} = useStrings();
  const dates = useDates();
  const {extend} = useImportActions();
  const saved = useAppSelector(state => selectExtendedBy(state, item));
  const typed = parseTypedDate(typedDate, useAppSelector(selectToday));
  if (!saved) return null;

  const day = 'day' in typed && typed.day > saved.expiryDate ? typed.day : null;
  return (
    <Notice
      icon="hourglass"
      title={review.extendedTitle}
      text={review.extendedHint(saved.name, dates.format(saved.expiryDate, 'withYear'))}>
      <Chip
        label={review.updateSaved}
        disabled={!day}
        onPress={async () => day && (await extend(item, saved, day)) && onDone()}
      />
    </Notice>
  );
}
