export interface Failure {
  storageFull: boolean;
  detail: string;
}

// Each library words it its own way, and iOS in the phone's language.
const STORAGE_FULL =
  /ENOSPC|SQLITE_FULL|disk is full|no space|enough space|out of space|quota|공간이 (부족|충분)/i;

const MAX_DETAIL = 120;

export function failureOf(error: unknown): Failure {
  // A native error can carry its whole stack trace as its message.
  const [line = ''] = (error instanceof Error ? error.message : String(error)).trim().split('\n');
  const detail = line.length > MAX_DETAIL ? `${[...line].slice(0, MAX_DETAIL).join('')}…` : line;
  return {storageFull: STORAGE_FULL.test(String(error)), detail};
}

/** For housekeeping that the next start repeats, where failing costs the user nothing. */
export function fireAndForget(work: Promise<unknown>): void {
  work.catch(error => console.warn(error));
}
