import NativeClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '../shared/device';

export const clipboard: Clipboard = {
  copy: async text => NativeClipboard.setString(text),
  async read() {
    const text = await NativeClipboard.getString();
    // On Android, the library spells out the missing text of a copied image.
    return text === 'null' ? '' : text;
  },
};
