import {exists, moveFile, readDir} from '@dr.pogodin/react-native-fs';
import {AppState, Linking} from 'react-native';
import type {IncomingShare, IncomingShares, PickedImage} from '../shared/device';
import {createTaskQueue, failureOf, fireAndForget} from '../shared/lib';
import {createEventBuffer} from './eventBuffer';
import {fileUri, newTemporaryPhotoPath, temporaryPath} from './files';
import AndroidInbox, {type SharedFile} from './specs/NativeShareInboxAndroid';

/** Where SceneDelegate puts what "Open in" hands it. */
const IOS_INBOX = temporaryPath('opened');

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

/** A share waits in the inbox, so an event that comes before JavaScript has started loses nothing. */
export const incomingShares: IncomingShares = {
  onShare(listener) {
    const unsubscribe = shares.subscribe(listener);
    const activations = AppState.addEventListener('change', state => {
      if (state === 'active') checkInbox();
    });
    // iOS can open a file in an app that stays active.
    const openings = Linking.addEventListener('url', checkInbox);
    checkInbox();
    return () => {
      activations.remove();
      openings.remove();
      unsubscribe();
    };
  },
};
