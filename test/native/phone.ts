import {createDisk} from './disk';
import {createDocumentPicker} from './documentPicker';
import {createShareInbox} from './incomingShares';
import {createMediaModules, pickerAsset} from './media';
import {createNotifications} from './notifications';
import {createPhotoLibrary} from './photoLibrary';
import {createRecognitionModules} from './recognition';
import {createSharing} from './sharing';
import {createSystemModules, driveEvents} from './system';
import {createViewShot} from './viewShot';
import {createZipArchive} from './zipArchive';

export type OS = 'android' | 'ios';
export const PLATFORMS: OS[] = ['android', 'ios'];

/** The Jest preset resolves React Native's files for iOS. */
function resolveFor(os: OS) {
  for (const module of ['Utilities/Platform', 'Utilities/BackHandler']) {
    const path = `react-native/Libraries/${module}`;
    jest.doMock(path, () => jest.requireActual(`${path}.${os}.js`));
  }
}

/**
 * A fresh module registry whose native modules answer as their Java, Kotlin, Objective-C and Swift
 * sources do. Whatever is required after this runs the libraries' own JavaScript on top of them.
 */
export function bootPhone(os: OS, {androidVersion = 36} = {}) {
  jest.resetModules();
  resolveFor(os);
  const ReactNative = require('react-native');
  const emit = (event: string, payload?: unknown) =>
    ReactNative.DeviceEventEmitter.emit(event, payload);

  const disk = createDisk(os);
  const notifications = createNotifications(os, emit, androidVersion);
  const sharing = createSharing(os, disk);
  const {settings, modules} = createSystemModules(os, emit);
  const setAppState = driveEvents(ReactNative.AppState);
  const openUrl = driveEvents(ReactNative.Linking);
  const {library, module: PhotoLibrary} = createPhotoLibrary(os, disk);
  const {shareToApp, module: ShareInboxAndroid} = createShareInbox(os, disk, {
    setAppState,
    openUrl,
  });
  const {documents, module: RNDocumentPicker} = createDocumentPicker(os, disk);
  const native = {
    ...modules,
    ...createMediaModules(os, disk),
    ...createRecognitionModules(os, disk),
    NotifeeApiModule: notifications.module,
    PhotoLibrary,
    RNDocumentPicker,
    RNShare: sharing.module,
    RNViewShot: createViewShot(os, disk),
    RNZipArchive: createZipArchive(os, disk, emit),
    ShareInboxAndroid,
  };
  /** What the user will choose when the gallery opens. */
  const chooseInGallery = (...pictures) =>
    native.ImagePicker.launchImageLibrary.mockImplementation((_options, answer) =>
      answer({assets: pictures.map(picture => pickerAsset(os, disk, picture))}),
    );

  const constants = {
    ...ReactNative.NativeModules.PlatformConstants.getConstants(),
    Version: androidVersion,
  };
  Object.assign(ReactNative.NativeModules, native, {
    PlatformConstants: {getConstants: () => constants},
  });
  jest.doMock('@dr.pogodin/react-native-fs', () => disk.library);
  jest
    .spyOn(ReactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation(notifications.registerHeadlessTask);

  return {
    ReactNative,
    native,
    disk,
    notifications,
    sharing,
    settings,
    emit,
    library,
    documents,
    chooseInGallery,
    shareToApp,
    setAppState,
  };
}

export const startDevice = () => require('../../src/native').startDevice();

export function startPhone(...options: Parameters<typeof bootPhone>) {
  return {...bootPhone(...options), device: startDevice()};
}
