import {StackActions} from '@react-navigation/native';
import {useState} from 'react';
import {MAX_PHOTOS_AT_ONCE, useDevice} from '../../../shared/device';
import {useStrings} from '../../../shared/i18n';
import {failureOf} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/routes';
import {useAppDispatch} from '../../../shared/store';
import {useSinglePress} from '../../../shared/ui';
import {
  importPictures,
  importText,
  MAX_TEXT_LENGTH,
  textProblem,
  type ScreenToOpen,
} from '../list/addItems';

/** The ways to begin a voucher. `onLeave` is called as one of them opens its screen. */
export function useAddSources(onLeave: () => void) {
  const {camera, clipboard, gallery} = useDevice();
  const {add, common} = useStrings();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [obstacle, setObstacle] = useState<{text: string; denied?: boolean}>();

  function open(screen: ScreenToOpen) {
    onLeave();
    if (screen) navigation.dispatch(StackActions.push(...screen));
  }

  const takePhoto = useSinglePress(async () => {
    if ((await camera.requestPermission()) === 'denied') {
      return setObstacle({text: add.denied.camera, denied: true});
    }
    onLeave();
    navigation.navigate('Camera');
  });

  const choosePhotos = useSinglePress(async () => {
    try {
      const images = await gallery.pick(MAX_PHOTOS_AT_ONCE);
      if (images === 'denied') return setObstacle({text: add.denied.gallery, denied: true});
      if (images.length > 0) open(dispatch(importPictures('gallery', {images})));
    } catch (error) {
      setObstacle({text: add.galleryFailed(common.cause(failureOf(error)))});
    }
  });

  const pasteText = useSinglePress(async () => {
    try {
      const text = await clipboard.read();
      const problem = textProblem(text);
      if (!problem) return open(dispatch(importText('paste', text)));
      setObstacle({
        text: problem === 'empty' ? add.emptyClipboard : add.textTooLong(MAX_TEXT_LENGTH),
      });
    } catch (error) {
      setObstacle({text: common.cause(failureOf(error))});
    }
  });

  function enterManually() {
    onLeave();
    navigation.push('Review', {});
  }

  return {obstacle, takePhoto, choosePhotos, pasteText, enterManually};
}
