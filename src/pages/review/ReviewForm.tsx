import type {ComponentProps, RefObject} from 'react';
import type {VoucherDetails} from '../../entities/voucher';
import type {QueuedPhoto} from '../../features/register-voucher';
import {useStrings} from '../../shared/i18n';
import {Notice, Page, PageScrollView, type Action} from '../../shared/ui';
import {DatePickerDialog} from '../../widgets/month-grid';
import {
  UnsavedChangesGuard,
  SaveBar,
  useVoucherForm,
  VoucherFields,
} from '../../widgets/voucher-form';
import {ReviewPhoto} from './ReviewPhoto';

interface Props {
  heading: Omit<ComponentProps<typeof Page>, 'children'>;
  /** Absent for manual entry. */
  queued?: QueuedPhoto;
  alternative?: Action;
  notice?: string;
  otherLosses: string[];
  finished: RefObject<boolean>;
  onSave(details: VoucherDetails): Promise<void>;
}

export function ReviewForm(props: Props) {
  const {heading, queued, alternative, notice, otherLosses, finished, onSave} = props;
  const strings = useStrings();
  const form = useVoucherForm({base: queued?.reading, onSave});
  const stillReading = queued !== undefined && !queued.reading;
  // Someone who has typed it all needn't wait for the reader, only for the photo.
  const mustWait = stillReading && !(queued.photo && form.valid);
  const losses = form.changed ? [strings.form.discardChanges, ...otherLosses] : otherLosses;

  return (
    <Page
      {...heading}
      footer={<SaveBar form={form} alternative={alternative} disabled={mustWait} />}>
      <PageScrollView>
        {notice !== undefined && <Notice text={notice} />}
        {queued && <ReviewPhoto photo={queued.photo} reading={stillReading} />}
        <VoucherFields form={form} reading={queued?.reading} DatePicker={DatePickerDialog} />
      </PageScrollView>
      <UnsavedChangesGuard losses={losses} finished={finished} />
    </Page>
  );
}
