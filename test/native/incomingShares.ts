import {randomUUID} from 'node:crypto';
import {FILE_BYTES, type Disk} from './disk';
import {SCREENSHOT} from './media';
import type {OS} from './phone';

export function createShareInbox(os: OS, disk: Disk, {setAppState, openUrl}) {
  const waiting: object[] = [];

  function receiveIntent(files, text) {
    const copies = files.slice(0, 100).map(({name = null, image = SCREENSHOT, error = null}) => {
      const uri = `file://${disk.temporary}/shared_${randomUUID()}`;
      if (!error) disk.write(uri, image);
      return {uri, name, bytes: error ? 0 : FILE_BYTES, error};
    });
    waiting.push({files: copies, leftOut: files.length - copies.length, text});
  }

  function openIn({name = 'Image.png', image = SCREENSHOT}) {
    const inbox = `${disk.temporary}/opened`;
    disk.folders.set(inbox, {});
    disk.write(`${inbox}/${name}`, image);
    openUrl({url: encodeURI(`file://${disk.library.DocumentDirectoryPath}/Inbox/${name}`)});
  }

  return {
    module: os === 'android' ? {takeAll: async () => waiting.splice(0)} : null,
    /** From another app, whether this one runs or not. iOS sends the first file alone. */
    shareToApp({files = [], text = '', staysActive = false}) {
      if (staysActive) return openIn(files[0]);
      setAppState('background');
      if (os === 'android') receiveIntent(files, text);
      else openIn(files[0]);
      setAppState('active');
    },
  };
}
