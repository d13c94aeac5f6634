import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {nanoid} from 'nanoid/non-secure';

export const PHOTO_FOLDER = `${DocumentDirectoryPath}/photos`;

export const photoPath = (name: string) => `${PHOTO_FOLDER}/${name}`;

export const temporaryPath = (name: string) => `${TemporaryDirectoryPath}/${name}`;

/** Named like the picker's copies, so that it is released and cleared away like them. */
export const newTemporaryPhotoPath = () => temporaryPath(`${nanoid()}.jpg`);

export const fileUri = (path: string) => (path.startsWith('file://') ? path : `file://${path}`);

/** iOS leaves it out of the phone's own backups. */
export const makePrivateFolder = (path: string) =>
  mkdir(path, {NSURLIsExcludedFromBackupKey: true});

export async function removeIfPresent(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) throw error;
  }
}
