import {
  UnreadableZip,
  type BackupFiles,
  type PickedFile,
  type ZipEntry,
  type ZipFile,
} from '../../../shared/device';
import {decodeBackup} from './dataFile';
import {RefusedFile} from './problem';
import {needFreeSpace} from './staging';
import {locateBackup} from './zipLayout';

const ZIP_SIGNATURE = 'PK';

export interface ReadOptions {
  signal: AbortSignal;
  /** `wrong` is the answer that was last tried, if any. */
  askPassword(wrong: string | undefined): Promise<string>;
}

export const isWrongPassword = (error: unknown) =>
  error instanceof UnreadableZip && error.reason === 'wrongPassword';

async function unlock(zip: ZipFile, entry: ZipEntry, {signal, askPassword}: ReadOptions) {
  let wrong: string | undefined;
  for (;;) {
    const password: string = entry.encrypted ? await askPassword(wrong) : '';
    try {
      return {password, text: await zip.readText(entry, {password, signal})};
    } catch (error) {
      if (!entry.encrypted || !isWrongPassword(error)) throw error;
      wrong = password;
    }
  }
}

/** Checks a picked file and reads its data. No photo is unpacked, so a refusal is quick. */
export async function readBackup(files: BackupFiles, picked: PickedFile, options: ReadOptions) {
  await needFreeSpace(files, picked.bytes ?? 0);
  const zip = await picked.open();
  // Zip readers say the same of a zip that is cut short as of any other file.
  const start = await zip.firstBytes(ZIP_SIGNATURE.length);
  if (start !== ZIP_SIGNATURE) throw new RefusedFile(start === '' ? 'empty' : 'notOurs');

  const layout = locateBackup(await zip.entries());
  const {password, text} = await unlock(zip, layout.data, options);
  return {zip, layout, password, backup: decodeBackup(text)};
}
