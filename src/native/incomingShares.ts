import {DocumentDirectoryPath, exists, moveFile, readDir} from '@dr.pogodin/react-native-fs';
import {AppState} from 'react-native';
import type {IncomingShare, IncomingShares, PickedImage} from '../shared/device';
import {createTaskQueue, failureOf, fireAndForget} from '../shared/lib';
import {createEventBuffer} from './eventBuffer';
import {fileUri, newTemporaryPhotoPath} from './files';
import AndroidInbox, {type SharedFile} from './specs/NativeShareInboxAndroid';

/** Where "Open in" puts its copy before it brings the app forward. */
const IOS_INBOX = `${DocumentDirectoryPath}/Inbox`;

const shares = createEventBuffer<IncomingShare>();
const inTurn = createTaskQueue();

function imageOf({uri, name, bytes, error}: SharedFile): PickedImage {
  const image = {uri, name: name ?? undefined};
  if (error === null) return {...image, bytes};
  return {...image, missing: failureOf(error).storageFull ? 'storageFull' : 'unreadable'};
}

async function emptyInbox(): Promise<void> {
  if (AndroidInbox) {
    for (const {files, leftOut, text} of await AndroidInbox.takeAll()) {
      shares.post({images: files.map(imageOf), leftOut, text});
    }
  } else if (await exists(IOS_INBOX)) {
    for (const {path, name, size} of await readDir(IOS_INBOX)) {
      const moved = newTemporaryPhotoPath();
      await moveFile(path, moved);
      shares.post({images: [{uri: fileUri(moved), name, bytes: size}], leftOut: 0, text: ''});
    }
  }
}

const checkInbox = () => fireAndForget(inTurn(emptyInbox));

/** A share always makes the app active anew, so there is no event to miss while JavaScript starts. */
export const incomingShares: IncomingShares = {
  onShare(listener) {
    const unsubscribe = shares.subscribe(listener);
    const activations = AppState.addEventListener('change', state => {
      if (state === 'active') checkInbox();
    });
    checkInbox();
    return () => {
      activations.remove();
      unsubscribe();
    };
  },
};
