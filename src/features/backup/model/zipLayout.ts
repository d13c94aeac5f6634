import type {ZipEntry} from '../../../shared/device';
import {RefusedFile} from './problem';

export const DATA_FILE = 'dasseo.json';
export const PHOTO_FOLDER = 'photos';

/** Several times what the most vouchers need, and little enough to parse on a phone. */
const MAX_DATA_BYTES = 50_000_000;

const ESCAPING_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** Finds the data file and the photos beside it, in whichever folder a computer has put them. */
export function locateBackup(entries: ZipEntry[]) {
  // Some Windows tools write backslashes.
  const all = entries.map(entry => ({...entry, path: entry.path.replaceAll('\\', '/')}));
  if (all.some(({path}) => ESCAPING_PATH.test(path))) throw new RefusedFile('escapes');

  const [data, another] = all.filter(({path}) => `/${path}`.endsWith(`/${DATA_FILE}`));
  if (!data) throw new RefusedFile('notOurs');
  if (another) throw new RefusedFile('several');
  if (data.bytes > MAX_DATA_BYTES) throw new RefusedFile('oversized');

  const folder = data.path.slice(0, -DATA_FILE.length) + PHOTO_FOLDER;
  const photos = all.filter(({path}) => path.startsWith(`${folder}/`));
  const names = photos.map(({path}) => path.slice(folder.length + 1));
  return {
    data,
    photoFolder: {path: folder, bytes: photos.reduce((sum, {bytes}) => sum + bytes, 0)},
    photoNames: new Set(names.filter(name => /^[^/]+$/.test(name))),
  };
}
