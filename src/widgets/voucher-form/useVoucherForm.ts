import {useFormik} from 'formik';
import {useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';
import type {Reading} from '../../entities/reading';
import {
  checkForm,
  FORM_FIELDS,
  formValuesOf,
  LIMITS,
  spentOf,
  TooManyVouchers,
  type FormField,
  type Voucher,
  type VoucherDetails,
} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {failureOf} from '../../shared/lib';
import {selectToday, useAppDispatch, useAppSelector} from '../../shared/store';
import {useAsyncPress} from '../../shared/ui';
import {warningsFor, type SaveWarning} from './saveWarning';
import {useFieldState, type Edits} from './useFieldState';

interface Options {
  /** Fills the form for a new voucher. It may arrive late. */
  reading?: Reading;
  /** The voucher being edited. It may change while the form is open. */
  saved?: Voucher;
  /** `changes` are the details that the user changed. */
  onSave(details: VoucherDetails, changes: Partial<VoucherDetails>): Promise<void>;
}

const changesIn = (details: VoucherDetails, edits: Edits): Partial<VoucherDetails> => ({
  ...Object.fromEntries(Object.entries(details).filter(([field]) => field in edits)),
  ...(edits.barcodeValue && {barcodeFormat: details.barcodeFormat}),
});

export function useVoucherForm({reading, saved, onSave}: Options) {
  const strings = useStrings();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [warnings, setWarnings] = useState<SaveWarning[]>([]);
  const [failure, setFailure] = useState<string>();
  const [refusals, setRefusals] = useState(0);
  // The last flagged field that Save brought into view, in place of saving.
  const [revealed, setRevealed] = useState<FormField>();

  const check = (edits: Edits) =>
    checkForm(
      {...formValuesOf(saved ?? reading), ...edits},
      {strings, today, spent: saved ? spentOf(saved) : 0},
    );

  const formik = useFormik<Edits>({
    initialValues: {},
    validate: edits => check(edits).errors,
    validateOnBlur: false,
    onSubmit: async (): Promise<unknown> => revealNextFlag() || save({warn: true}),
  });
  const edits = formik.values;
  // Formik's `validateForm` would redraw the form twice, even when the errors stay the same.
  const checkAgain = useEffectEvent(() => formik.setErrors(check(edits).errors));
  useEffect(() => checkAgain(), [reading, saved, strings]);
  const fields = useFieldState(formik, refusals, reading, saved);
  const {flagOn, scroller} = fields;

  function revealNextFlag(): boolean {
    const later = FORM_FIELDS.slice(revealed ? FORM_FIELDS.indexOf(revealed) + 1 : 0);
    const hidden = later.find(
      field => flagOn(field) && !formik.touched[field] && scroller.isBelowFold(field),
    );
    if (!hidden) return false;
    Keyboard.dismiss();
    scroller.scrollTo(hidden);
    setRevealed(hidden);
    return true;
  }

  const [save, saving] = useAsyncPress(async ({warn}: {warn: boolean}) => {
    const {details} = check(edits);
    const found = details && warn ? dispatch(warningsFor(details, saved)) : [];
    setWarnings(found);
    setFailure(undefined);
    if (!details || found.length > 0) return;
    await onSave(details, changesIn(details, edits)).catch(error => {
      const {add, common} = strings;
      const full = error instanceof TooManyVouchers;
      setFailure(
        common.notSaved(full ? add.full(LIMITS.vouchers) : common.cause(failureOf(error))),
      );
    });
  });

  return {
    fields,
    warnings,
    failure,
    saving,
    valid: formik.isValid,
    changed: formik.dirty,
    fieldToCheck: revealed && flagOn(revealed) && revealed,
    submit() {
      if (!check(edits).details) setRefusals(refusals + 1);
      void formik.submitForm();
    },
    saveAnyway: () => save({warn: false}),
    dismissWarnings: () => setWarnings([]),
  };
}

export type VoucherForm = ReturnType<typeof useVoucherForm>;
