import {groupThousands} from '../../lib';
import {counted} from './counted';

export const backup = {
  backup: {
    onlyHere:
      'Your vouchers live only on this phone until you export them. Make a backup before you change phones.',
    password: 'Password',
    show: 'Show',
    hide: 'Hide',

    exportTitle: 'Export backup',
    lastBackup: (date: string) => `Last backup: ${date}`,
    noBackup: 'No backup yet',
    exportHint: (count: number) =>
      `Saves ${counted(count, 'voucher')} with photos and settings as one file, in a place that you choose.`,
    exportWarning: 'Whoever has the file can spend your vouchers.',
    passwordHint: "Optional. If you forget it, the file can't be opened.",
    export: 'Export',
    exporting: 'Exporting…',
    exported: 'Backup saved',
    notExported: (cause: string) => `No backup was made. ${cause}`,

    importTitle: 'Import backup',
    importHint: 'Adds to your vouchers and deletes none',
    opening: 'Opening the file…',
    locked: 'This backup has a password.',
    open: 'Open',
    holds: (count: number, date: string) => `${counted(count, 'voucher')}, backed up on ${date}`,
    changes: (added: number, updated: number, unchanged: number) =>
      `${added} new, ${updated} updated, ${unchanged} already here`,
    mergeHint: 'Nothing is deleted. A voucher that is in both keeps its later change.',
    settingsHint: "The backup's settings come too.",
    missingPhotos: (count: number) => `The file lacks the photo of ${counted(count, 'voucher')}.`,
    unreadable: (count: number) => `${counted(count, 'damaged voucher')} will be left out.`,
    import: 'Import',
    importing: 'Importing…',
    imported: (count: number): string =>
      count === 0 ? 'No vouchers changed' : `${counted(count, 'voucher')} imported`,
    notImported: "Can't import this file",

    problems: {
      empty: 'The file is empty. Download or export it again.',
      notOurs: "This isn't a Dasseo backup. Choose the zip file that Dasseo exported.",
      several: 'The file holds several backups. Zip only the one that you want.',
      damaged: 'The file is cut short or damaged. Download or export it again.',
      newer: 'The backup is from a newer version of Dasseo. Update the app.',
      wrongPassword: 'Wrong password. Enter the one that the backup was exported with.',
      escapes: 'The file is unsafe: it has entries that point outside its folder.',
      oversized: 'The file is unsafe: it unpacks to a far larger size than it should.',
    },
    tooMany: (total: number, limit: number) =>
      `That would make ${groupThousands(total)} vouchers, and Dasseo holds up to ${groupThousands(limit)}. Delete some used or expired ones first.`,
    noRoom: (megabytes: number) =>
      `Your phone's storage is too full. Free at least ${megabytes} MB of space and try again.`,
  },
};
