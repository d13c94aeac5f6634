import {DocumentDirectoryPath, exists, unlink} from '@dr.pogodin/react-native-fs';

export const PHOTO_FOLDER = `${DocumentDirectoryPath}/photos`;

export const photoPath = (name: string) => `${PHOTO_FOLDER}/${name}`;

export const fileUri = (path: string) => (path.startsWith('file://') ? path : `file://${path}`);

export async function removeIfPresent(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) throw error;
  }
}
