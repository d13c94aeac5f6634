import type {Failure} from '../../lib';
import {counted} from './counted';

export const general = {
  appName: 'Dasseo',
  dateFormats: {
    short: 'MMM D',
    long: 'D MMMM',
    withYear: 'MMM D, YYYY',
    full: 'ddd, MMM D, YYYY',
    heading: 'dddd, MMMM D',
    spoken: 'MMMM D, YYYY',
    month: 'MMMM YYYY',
  },
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    ok: 'OK',
    openSettings: 'Open settings',
    retry: 'Retry',
    save: 'Save',
    undo: 'Undo',
    notSaved: (cause: string) => `Not saved. ${cause}`,
    cause: ({storageFull, detail}: Failure) =>
      storageFull
        ? "Your phone's storage is full. Free some space and try again."
        : `The phone reported: ${detail}`,
  },
  tabs: {Home: 'Home', Vouchers: 'Vouchers', Calendar: 'Calendar', Settings: 'Settings'},
  storage: {
    failedTitle: "Can't open your vouchers",
    untouched: 'Nothing has been changed or deleted.',
    damaged: 'The saved data is damaged, and so is its last good copy.',
    newer: 'They were saved by a newer version of Dasseo. Update the app.',
    continueWithout: 'Continue without it',
    continueHint: 'The damaged data is set aside, not deleted, and Dasseo opens with the rest.',
    continue: 'Continue',
    repairedTitle: 'Some data was damaged',
    restored: 'Dasseo went back to the last good copy, so your latest change may be missing.',
    reset: 'Some settings, alerts or messages were lost. Your vouchers are all here.',
    rejected: (count: number) =>
      `${counted(count, 'record')} couldn't be read and ${count === 1 ? 'was' : 'were'} set aside. The rest are here.`,
  },
  crash: {title: 'Something went wrong', hint: 'Your vouchers are safe.'},
};
