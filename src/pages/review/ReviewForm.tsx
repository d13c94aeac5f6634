import {useRef, useState} from 'react';
import {
  isUnread,
  saveReviewed,
  skipItem,
  useImportActions,
  type ImportItem,
} from '../../features/register-voucher';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {useAppDispatch} from '../../shared/store';
import {ChipChoices, Notice, Page, type Action} from '../../shared/ui';
import {DatePickerDialog} from '../../widgets/month-grid';
import {
  UnsavedChangesGuard,
  SaveBar,
  useVoucherForm,
  VoucherFields,
} from '../../widgets/voucher-form';
import {ExtensionOffer} from './ExtensionOffer';
import {ReviewMessage} from './ReviewMessage';
import {ReviewPhoto} from './ReviewPhoto';
import {useListForSeveral} from './useListForSeveral';

const STAMP_CHOICES = ['used', 'unused'] as const;

/** With no `item`, the voucher is typed by hand. */
export function ReviewForm({item, retake}: {item?: ImportItem; retake?: Action}) {
  const strings = useStrings();
  const {review} = strings;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {announceSaved} = useImportActions();
  const finished = useRef(false);
  const [stampedAs, setStampedAs] = useState<(typeof STAMP_CHOICES)[number]>('used');
  const stamped = item?.reading?.looksUsed ?? false;

  function finish() {
    finished.current = true;
    navigation.goBack();
  }

  const form = useVoucherForm({
    reading: item?.reading,
    async onSave(details) {
      const asUsed = stamped && stampedAs === 'used';
      const saved = await dispatch(saveReviewed(item?.id, details, {asUsed}));
      finish();
      announceSaved(saved);
    },
  });
  useListForSeveral(item, {keepsReview: form.changed});

  const alternative =
    item && !item.alone
      ? {
          label: review.skip,
          onPress() {
            dispatch(skipItem(item));
            navigation.goBack();
          },
        }
      : retake && {
          ...retake,
          onPress() {
            // Giving up the photo is the point of it, so only typing is asked about.
            finished.current = !form.changed;
            retake.onPress();
          },
        };

  const stillReading = item !== undefined && isUnread(item);
  // Someone who has typed it all needn't wait for the reader, only for the photo.
  const mustWait = stillReading && !(item.photo && form.isValid());
  // The gallery and the clipboard keep what came from them.
  const isOnlyCopy = item?.alone && (item.source === 'camera' || item.source === 'share');
  const losses = [
    ...(isOnlyCopy ? [item.source === 'camera' ? review.photoLost : review.shareLost] : []),
    ...(form.changed ? [strings.form.discardChanges] : []),
  ];

  return (
    <Page
      avoidsKeyboard
      title={item ? review.title : review.manualTitle}
      onBack={navigation.goBack}
      footer={<SaveBar form={form} alternative={alternative} disabled={mustWait} />}>
      <VoucherFields fields={form.fields} DatePicker={DatePickerDialog}>
        {/* First, since it decides what Save does and must never lie below the fold. */}
        {stamped && (
          <Notice title={review.stamped} text={review.stampedHint}>
            <ChipChoices
              label={review.stamped}
              options={STAMP_CHOICES}
              chosen={stampedAs}
              labelOf={choice => review.saveAs[choice]}
              onChoose={setStampedAs}
            />
          </Notice>
        )}
        {item?.text !== undefined && <ReviewMessage text={item.text} />}
        {item && item.text === undefined && (
          <ReviewPhoto photo={item.photo} reading={stillReading} />
        )}
        {item?.isVoucher === false && item.reading?.name !== '' && (
          <Notice text={review.notVoucher} />
        )}
        {item && (
          <ExtensionOffer item={item} typedDate={form.fields.values.expiryDate} onDone={finish} />
        )}
      </VoucherFields>
      <UnsavedChangesGuard losses={losses} finished={finished} />
    </Page>
  );
}
