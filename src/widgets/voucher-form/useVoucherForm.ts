import {lruMemoize} from '@reduxjs/toolkit';
import {useFormik} from 'formik';
import {useMemo, useState} from 'react';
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

// Formik's own validating and submitting each redraw the form several times.
const HOLDS_EDITS_ONLY = {
  initialValues: {},
  validateOnChange: false,
  validateOnBlur: false,
  onSubmit() {},
};

const NO_WARNINGS: SaveWarning[] = [];

const changesIn = (details: VoucherDetails, edits: Edits): Partial<VoucherDetails> => ({
  ...Object.fromEntries(Object.entries(details).filter(([field]) => field in edits)),
  ...(edits.barcodeValue && {barcodeFormat: details.barcodeFormat}),
});

export function useVoucherForm({reading, saved, onSave}: Options) {
  const strings = useStrings();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [warnings, setWarnings] = useState(NO_WARNINGS);
  const [failure, setFailure] = useState<string>();
  const [refusals, setRefusals] = useState(0);
  // The last flagged field that Save brought into view, in place of saving.
  const [revealed, setRevealed] = useState<FormField>();

  const formik = useFormik<Edits>(HOLDS_EDITS_ONLY);
  const edits = formik.values;
  const check = useMemo(
    () =>
      lruMemoize(() =>
        checkForm(
          {...formValuesOf(saved ?? reading), ...edits},
          {strings, today, spent: saved ? spentOf(saved) : 0},
        ),
      ),
    [edits, reading, saved, strings, today],
  );
  const fields = useFieldState(formik, {check, refusals, reading, saved});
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

  async function save({warn}: {warn: boolean}) {
    const {details} = check();
    const found = details && warn ? dispatch(warningsFor(details, saved)) : [];
    setWarnings(found.length > 0 ? found : NO_WARNINGS);
    setFailure(undefined);
    if (!details || found.length > 0) return;
    await onSave(details, changesIn(details, edits)).catch(error => {
      const {add, common} = strings;
      const full = error instanceof TooManyVouchers;
      setFailure(
        common.notSaved(full ? add.full(LIMITS.vouchers) : common.cause(failureOf(error))),
      );
    });
  }

  return {
    fields,
    warnings,
    failure,
    isValid: () => check().details !== undefined,
    changed: formik.dirty,
    fieldToCheck: revealed && flagOn(revealed) && revealed,
    async submit() {
      if (!check().details) setRefusals(refusals + 1);
      else if (!revealNextFlag()) await save({warn: true});
    },
    saveAnyway: () => save({warn: false}),
    dismissWarnings: () => setWarnings(NO_WARNINGS),
  };
}

export type VoucherForm = ReturnType<typeof useVoucherForm>;
