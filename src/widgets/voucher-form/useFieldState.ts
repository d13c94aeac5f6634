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

interface Sources {
  check(): {errors: Partial<Record<FormField, string>>};
  /** How often Save has met an error. */
  refusals: number;
  reading?: Reading;
  saved?: Voucher;
}

/** What the fields show. It stays the same while the form saves, so they aren't redrawn. */
export function useFieldState(
  formik: FormikProps<Edits>,
  {check, refusals, reading, saved}: Sources,
) {
  const strings = useStrings();
  const [scroller] = useState(createFieldScroller);
  const {values: edits, touched, setFieldValue, setFieldTouched} = formik;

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
      refusals,
      firstWrongField: () => FORM_FIELDS.find(field => check().errors[field]),
      /** An error waits until the user has finished with the field, or tries to save. */
      noteOn(field: FormField): FieldNote | undefined {
        const error = (refusals > 0 || (touched[field] && field in edits)) && check().errors[field];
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
    check,
    touched,
    refusals,
    setFieldValue,
    setFieldTouched,
  ]);
}

export type FieldState = ReturnType<typeof useFieldState>;
