import {useFormik} from 'formik';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {shallowEqual} from 'react-redux';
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
  type VoucherFormValues,
} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {failureOf} from '../../shared/lib';
import {selectToday, useAppDispatch, useAppSelector} from '../../shared/store';
import {useAsyncPress, type FieldNote} from '../../shared/ui';
import {flagOf} from './readingFlags';
import {warningsFor, type SaveWarning} from './saveWarning';
import {useFieldScroller} from './useFieldScroller';

type Edits = Partial<VoucherFormValues>;

interface Options {
  /** Fills the form for a new voucher. It may arrive late. */
  reading?: Reading;
  base?: Reading;
  /** The voucher being edited. It may change while the form is open. */
  saved?: Voucher;
  /** `changes` are the details that the user changed. */
  onSave(details: VoucherDetails, changes: Partial<VoucherDetails>): Promise<void>;
}

const changesIn = (details: VoucherDetails, edits: Edits): Partial<VoucherDetails> => ({
  ...Object.fromEntries(Object.entries(details).filter(([field]) => field in edits)),
  ...(edits.barcodeValue && {barcodeFormat: details.barcodeFormat}),
});

export function useVoucherForm({base, reading = base, saved, onSave}: Options) {
  const strings = useStrings();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const scroller = useFieldScroller();
  const [warnings, setWarnings] = useState<SaveWarning[]>([]);
  const [failure, setFailure] = useState<string>();
  // The last flagged field that Save brought into view, in place of saving.
  const [revealed, setRevealed] = useState<FormField>();

  const untouched = formValuesOf(saved ?? reading);
  const check = (edits: Edits) =>
    checkForm({...untouched, ...edits}, {strings, today, spent: saved ? spentOf(saved) : 0});

  // Formik holds the user's edits alone. They lie over the rest, which is free to change.
  const formik = useFormik<Edits>({
    initialValues: {},
    validate: edits => check(edits).errors,
    validateOnBlur: false,
    onSubmit: async (): Promise<unknown> => revealNextFlag() || save({warn: true}),
  });
  const {values: edits, validateForm} = formik;
  useEffect(() => void validateForm(), [validateForm, reading, saved, strings]);

  const shownFlag = (field: FormField) =>
    reading && !(field in edits) ? flagOf(reading, field, strings) : undefined;

  function revealNextFlag(): boolean {
    const unseen = FORM_FIELDS.slice(revealed ? FORM_FIELDS.indexOf(revealed) + 1 : 0);
    const hidden = unseen.find(field => shownFlag(field) && scroller.isBelowFold(field));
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
    reading,
    saved,
    scroller,
    warnings,
    failure,
    saving,
    values: {...untouched, ...edits},
    valid: formik.isValid,
    changed: formik.dirty,
    attempts: formik.submitCount,
    firstWrongField: FORM_FIELDS.find(field => formik.errors[field]),
    awaitsCheck: revealed !== undefined && shownFlag(revealed) !== undefined,
    /** An error waits until the user has finished with the field, or tries to save. */
    noteOf(field: FormField): FieldNote | undefined {
      const isDue = formik.submitCount > 0 || (formik.touched[field] && field in edits);
      const error = isDue && formik.errors[field];
      return error ? {text: error, problem: true} : shownFlag(field);
    },
    /** A field that is put back as it was counts as untouched again. */
    edit: <Field extends FormField>(field: Field, value: VoucherFormValues[Field]) =>
      void formik.setFieldValue(field, shallowEqual(value, untouched[field]) ? undefined : value),
    leave: (field: FormField) => void formik.setFieldTouched(field),
    submit: () => void formik.submitForm(),
    saveAnyway: () => save({warn: false}),
    dismissWarnings: () => setWarnings([]),
  };
}

export type VoucherForm = ReturnType<typeof useVoucherForm>;
