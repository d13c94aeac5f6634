import {AppText, ProgressBar} from '../../../shared/ui';

/** So that thousands of photos cause a hundred renders. */
export const inWholePercent = (fraction: number) => Math.floor(fraction * 100) / 100;

export function Progress({label, fraction}: {label: string; fraction: number}) {
  return (
    <>
      <AppText kind="smallStrong" centered aria-hidden>
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </>
  );
}
