import {posix} from 'node:path';
import {bytesOf} from '../zips';
import type {Disk} from './disk';
import {nativeError} from './nativeModule';
import type {OS} from './phone';

const PROVIDER = 'content://com.android.externalstorage.documents/document/primary%3ADownload%2F';
const PICKED_NAME = '다써 백업 (1).zip';

export function createDocumentPicker(os: OS, disk: Disk) {
  /** What the user has saved, by file name, and what they do when a picker next opens. */
  const documents = {saved: new Map(), toPick: null, cancels: false};
  let androidSource: string;

  function present() {
    if (documents.cancels) {
      throw nativeError('OPERATION_CANCELED', 'user canceled the document picker');
    }
  }

  async function handOver() {
    if (os === 'android') {
      const uri = PROVIDER + encodeURIComponent(PICKED_NAME);
      disk.provided.set(uri, documents.toPick);
      return uri;
    }
    const inbox = `${disk.library.TemporaryDirectoryPath}app.dasseo-Inbox`;
    await disk.library.mkdir(inbox);
    disk.write(`${inbox}/${PICKED_NAME}`, documents.toPick);
    return encodeURI(`file://${inbox}/${PICKED_NAME}`);
  }

  const module = {
    async pick() {
      present();
      const size = bytesOf(documents.toPick);
      const type = 'application/zip';
      return [{uri: await handOver(), name: PICKED_NAME, size, type, error: null}];
    },
    async saveDocument({sourceUris, mimeType, fileName}) {
      if (!mimeType) {
        throw nativeError(
          'OTHER_PRESENTING_ERROR',
          'MIME type could not be determined from the URI',
        );
      }
      present();
      androidSource = sourceUris[0];
      return {uri: PROVIDER + fileName};
    },
    writeDocuments: jest.fn(async ({uri, sourceUris = [androidSource]}) => {
      if (os === 'ios') present();
      const name = os === 'ios' ? posix.basename(sourceUris[0]) : uri.replace(PROVIDER, '');
      documents.saved.set(name, disk.read(sourceUris[0]));
      return [{uri: uri ?? `file:///private/var/mobile/Documents/${name}`, name, error: null}];
    }),
  };
  return {documents, module};
}
