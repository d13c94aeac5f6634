import type {ReactNode} from 'react';
import {NextFrame} from '../../../shared/ui';
import type {FieldState} from '../useFieldState';

/** For a new voucher, these are unset or lie below the fold, so the rest is drawn first. */
export function LowerFields({fields, children}: {fields: FieldState; children: ReactNode}) {
  return fields.saved ? children : <NextFrame>{children}</NextFrame>;
}
