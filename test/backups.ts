import {DEFAULT_DATA} from '../src/entities/stored-data';
import {picture} from './records';
import {zipOf} from './zips';

const EXPORTED_AT = '2027-01-03T01:00:00.000Z';

/** The files of a backup that holds `vouchers`, each with a photo of its own making. */
export function backupFiles(vouchers, {version = 2, ...parts} = {}) {
  const part = name => ({version, data: {...DEFAULT_DATA[name], ...parts[name]}});
  const files = {
    'dasseo.json': JSON.stringify({
      exportedAt: EXPORTED_AT,
      vouchers: {version, data: {items: vouchers}},
      settings: part('settings'),
      alerts: part('alerts'),
      gifts: part('gifts'),
    }),
  };
  for (const {photo, name} of vouchers) {
    if (photo) files[`photos/${photo.name}`] = picture({name: `${name}, backed up`});
  }
  return files;
}

export const backupOf = (vouchers, parts?) => zipOf(backupFiles(vouchers, parts));

export const renamed = (files, rename) =>
  Object.fromEntries(Object.entries(files).map(([path, content]) => [rename(path), content]));
