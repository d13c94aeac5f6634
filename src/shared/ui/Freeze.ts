import {memo, type ReactNode} from 'react';

/** While `frozen`, it keeps the children that it last drew. */
export const Freeze = memo(
  ({children}: {frozen: boolean; children: ReactNode}) => children,
  (_, {frozen}) => frozen,
);
