import NativeClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '../shared/device';

export const clipboard: Clipboard = {
  copy: async text => NativeClipboard.setString(text),
};
