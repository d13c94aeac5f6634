import type {Disk} from './disk';
import {nativeError} from './nativeModule';
import type {OS} from './phone';

export function createSharing(os: OS, disk: Disk) {
  const installed = new Set(['sms', 'kakaotalk']);
  const opened: {target: string; text: string; image: object | null}[] = [];

  function handOver(target: string, {message, url}: any) {
    const readable = os === 'ios' || url?.startsWith(`file://${disk.library.CachesDirectoryPath}/`);
    opened.push({target, text: message, image: url && readable ? disk.read(url) : null});
  }

  async function shareSingleOnAndroid(options: any) {
    if (!installed.has(options.social)) {
      const reason =
        options.social === 'sms' ? 'No SMS app is installed' : 'KakaoTalk is not installed';
      throw nativeError('EUNSPECIFIED', reason);
    }
    if (options.social === 'sms' && options.recipient === undefined) {
      throw nativeError(
        'EUNSPECIFIED',
        'Attempt to invoke virtual method on a null object reference',
      );
    }
    handOver(options.social, options);
    return {
      success: true,
      message: options.social === 'sms' ? 'com.android.mms' : 'com.kakao.talk',
    };
  }

  async function shareSingleOnIos(options: any) {
    if (options.social !== 'sms') return new Promise(() => {});
    if (!installed.has('sms')) throw nativeError('com.rnshare', 'Sms services is not available.');
    handOver('sms', options);
    // An array, in which the library's JavaScript finds no `success`.
    return [true, ''];
  }

  const module = {
    getConstants: () => ({SMS: 'sms'}),
    isBase64File: async () => false,
    async isPackageInstalled(name: string) {
      if (os === 'ios') throw nativeError('NOT IMPLEMENTED', 'NOT IMPLEMENTED');
      return name === 'com.kakao.talk' && installed.has('kakaotalk');
    },
    shareSingle: jest.fn(os === 'android' ? shareSingleOnAndroid : shareSingleOnIos),
    /** The user closes the sheet without choosing. */
    open: jest.fn(async (options: any) => {
      handOver('sheet', os === 'ios' ? {...options, url: options.urls?.[0]} : options);
      return {success: false, message: os === 'android' ? 'CANCELED' : null};
    }),
  };

  return {module, installed, opened};
}
