export interface ZipEntry {
  /** As the zip spells it, so it may point anywhere. */
  path: string;
  /** The size that the zip states for it, once unpacked. */
  bytes: number;
  encrypted: boolean;
}

export interface ZipJob {
  /** Empty for none. */
  password: string;
  /** Makes the job reject, but only once it has stopped writing. */
  signal: AbortSignal;
  onProgress?(fraction: number): void;
}

/** `oversized` is for entries that unpack to more than their stated size. */
export class UnreadableZip extends Error {
  constructor(readonly reason: 'damaged' | 'wrongPassword' | 'oversized') {
    super(`Unreadable zip: ${reason}`);
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('Cancelled');
}

export interface ZipFile {
  /** One character for each byte. */
  firstBytes(count: number): Promise<string>;
  entries(): Promise<ZipEntry[]>;
  readText(entry: ZipEntry, job: ZipJob): Promise<string>;
  /**
   * Unpacks files of one folder into the app's photos. `bytes` is the stated size of the whole
   * folder, and `names` leads from each wanted file's name to the name to store it under.
   */
  unpackPhotos(
    folder: {path: string; bytes: number},
    names: Map<string, string>,
    job: ZipJob,
  ): Promise<void>;
}

export interface PickedFile {
  /** Null when the app that holds the file doesn't say. */
  bytes: number | null;
  /** Takes a copy, which needs `bytes` of free space. It may turn out not to be a zip. */
  open(): Promise<ZipFile>;
}

export interface ZipContents {
  text: {path: string; content: string};
  photos: {folder: string; names: string[]};
}

/** Zips that the user keeps outside the app. All work on them is done on staged copies. */
export interface BackupFiles {
  freeBytes(): Promise<number>;
  /** The size in bytes of each stored photo, by name. */
  photoSizes(): Promise<Map<string, number>>;
  /** Zips, and asks where to save. Needs twice the contents' size in free space. */
  save(fileName: string, contents: ZipContents, job: ZipJob): Promise<'saved' | 'cancelled'>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes the staged copies. Those of a run that was killed are gone after the next start. */
  clearStaging(): Promise<void>;
}
