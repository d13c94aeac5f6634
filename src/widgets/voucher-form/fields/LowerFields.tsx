import type {ReactNode} from 'react';
import {NextFrame} from '../../../shared/ui';
import type {FieldState} from '../useFieldState';

/** A new voucher's form shares its frame with a closing sheet or a photo, so these follow it. */
export function LowerFields({fields, children}: {fields: FieldState; children: ReactNode}) {
  return fields.saved ? children : <NextFrame>{children}</NextFrame>;
}
