import {useFormik} from 'formik';
import {useState} from 'react';
import {
  checkForm,
  formValuesOf,
  LIMITS,
  TooManyVouchers,
  type VoucherDetails,
  type VoucherFormValues,
} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {failureOf} from '../../shared/lib';
import {selectToday, useAppDispatch, useAppSelector} from '../../shared/store';
import {useAsyncPress} from '../../shared/ui';
import {warningFor, type SaveWarning} from './saveWarning';

interface Options {
  /** What the fields show until the user changes them. It may arrive late. */
  base: Partial<VoucherDetails> | undefined;
  /** Whether `base` is a stored voucher, which is not warned about again. */
  stored?: boolean;
  onSave(details: VoucherDetails): Promise<void>;
}

export function useVoucherForm({base, stored, onSave}: Options) {
  const strings = useStrings();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [warning, setWarning] = useState<SaveWarning>();
  const [failure, setFailure] = useState<string>();
  const untouched = formValuesOf(base);

  const [save, saving] = useAsyncPress(async (details: VoucherDetails) => {
    setWarning(undefined);
    setFailure(undefined);
    await onSave(details).catch(error => {
      const {add, common} = strings;
      const full = error instanceof TooManyVouchers;
      setFailure(
        common.notSaved(full ? add.full(LIMITS.vouchers) : common.cause(failureOf(error))),
      );
    });
  });

  // Formik holds only the user's edits, laid over `base`, so a late reading can't overwrite them.
  const formik = useFormik<Partial<VoucherFormValues>>({
    initialValues: {},
    validateOnBlur: false,
    validateOnChange: false,
    async onSubmit(edits) {
      const {details} = checkForm({...untouched, ...edits}, strings, today);
      if (!details) return;
      const found = dispatch(warningFor(details, stored ? base : undefined));
      if (found) setWarning(found);
      else await save(details);
    },
  });

  const values = {...untouched, ...formik.values};
  const {details, errors} = checkForm(values, strings, today);
  const edited = (field: keyof VoucherFormValues) => values[field] !== untouched[field];

  return {
    values,
    errors,
    edited,
    failure,
    saving,
    valid: details !== undefined,
    changed: (Object.keys(values) as (keyof VoucherFormValues)[]).some(edited),
    attempts: formik.submitCount,
    /** An error waits until the user has finished with the field, or tries to save. */
    shownError: (field: keyof VoucherDetails) =>
      formik.submitCount > 0 || (formik.touched[field] && edited(field))
        ? errors[field]
        : undefined,
    edit: (changes: Partial<VoucherFormValues>) =>
      Object.entries(changes).forEach(([field, value]) => void formik.setFieldValue(field, value)),
    leave: (field: keyof VoucherDetails) => void formik.setFieldTouched(field),
    submit: () => void formik.submitForm(),
    warning:
      warning && details
        ? {...warning, proceed: () => save(details), cancel: () => setWarning(undefined)}
        : undefined,
  };
}

export type VoucherForm = ReturnType<typeof useVoucherForm>;
