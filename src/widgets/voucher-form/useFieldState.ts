import type {FormikProps} from 'formik';
import {useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import type {Reading} from '../../entities/reading';
import {
  FORM_FIELDS,
  formValuesOf,
  type FormField,
  type Voucher,
  type VoucherFormValues,
} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import type {FieldNote} from '../../shared/ui';
import {createFieldScroller} from './fieldScroller';
import {flagOf} from './readingFlags';

/** Formik holds the user's edits alone. They lie over the rest, which is free to change. */
export type Edits = Partial<VoucherFormValues>;

/** What the fields show. It stays the same through Formik's bookkeeping, so they aren't redrawn. */
export function useFieldState(
  formik: FormikProps<Edits>,
  refusals: number,
  reading?: Reading,
  saved?: Voucher,
) {
  const strings = useStrings();
  const [scroller] = useState(createFieldScroller);
  const {values: edits, errors, touched, submitCount, setFieldValue, setFieldTouched} = formik;
  // These only decide when an error shows, so without one they change nothing.
  const triedToSave = !formik.isValid && submitCount > 0;
  const left = formik.isValid ? undefined : touched;

  return useMemo(() => {
    const unedited = formValuesOf(saved ?? reading);
    const flagOn = (field: FormField) =>
      reading && !(field in edits) ? flagOf(reading, field, strings) : undefined;
    return {
      reading,
      saved,
      scroller,
      flagOn,
      values: {...unedited, ...edits},
      /** How often Save has met an error. */
      refusals,
      firstWrongField: FORM_FIELDS.find(field => errors[field]),
      /** An error waits until the user has finished with the field, or tries to save. */
      noteOn(field: FormField): FieldNote | undefined {
        const error = (triedToSave || (left?.[field] && field in edits)) && errors[field];
        return error ? {text: error, problem: true} : flagOn(field);
      },
      /** A field that is put back as it was counts as unedited again. */
      edit: <Field extends FormField>(field: Field, value: VoucherFormValues[Field]) =>
        void setFieldValue(field, shallowEqual(value, unedited[field]) ? undefined : value),
      leave: (field: FormField) => void setFieldTouched(field),
    };
  }, [
    reading,
    saved,
    strings,
    scroller,
    edits,
    errors,
    left,
    triedToSave,
    refusals,
    setFieldValue,
    setFieldTouched,
  ]);
}

export type FieldState = ReturnType<typeof useFieldState>;
