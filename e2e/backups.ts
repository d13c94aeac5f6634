import * as zip from '@zip.js/zip.js';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

/** Exported by version 1.1.0. Every later release must import it, so it is never made anew. */
export const RELEASED_BACKUP = readFileSync(join(__dirname, 'fixtures/backup-1.1.0.zip'));
export const RELEASED_PASSWORD = 'dasseo';

export async function zipped(files, options = {}) {
  const writer = new zip.ZipWriter(new zip.Uint8ArrayWriter(), options);
  for (const [path, content] of Object.entries(files)) {
    await writer.add(path, new zip.Uint8ArrayReader(Uint8Array.from(Buffer.from(content))));
  }
  return Buffer.from(await writer.close());
}

export async function unzipped(buffer, password) {
  const reader = new zip.ZipReader(new zip.Uint8ArrayReader(Uint8Array.from(buffer)), {password});
  const files = {};
  for (const entry of await reader.getEntries()) {
    files[entry.filename] = Buffer.from(await entry.arrayBuffer());
  }
  return files;
}

export async function pickBackup({app, page}, buffer, row = 'Import backup') {
  const chooser = page.waitForEvent('filechooser');
  await app.tap(row);
  await (await chooser).setFiles({name: 'backup.zip', mimeType: 'application/zip', buffer});
}
