import {getBrightnessLevel, setBrightnessLevel} from '@adrianso/react-native-device-brightness';
import {Platform} from 'react-native';
import {createTaskQueue} from '../shared/lib';

const FULL = 1;
const ANDROID_FOLLOW_SYSTEM = -1;

let levelToRestore: number | null = null;
const inTurn = createTaskQueue();

async function change(full: boolean): Promise<void> {
  if (full) {
    // Android overrides the app's window alone. iOS changes the user's own setting.
    levelToRestore ??=
      Platform.OS === 'android' ? ANDROID_FOLLOW_SYSTEM : await getBrightnessLevel();
    await setBrightnessLevel(FULL);
  } else if (levelToRestore !== null) {
    await setBrightnessLevel(levelToRestore);
    levelToRestore = null;
  }
}

/**
 * One change at a time, or full brightness could be saved as the user's level. On iOS a write only
 * joins a queue, so the library is patched to read from the same one.
 */
export const setFullBrightness = (full: boolean): Promise<void> => inTurn(() => change(full));
