import {useState} from 'react';
import {MAX_PHOTOS_AT_ONCE, useDevice, type PickedImage} from '../../../shared/device';
import {useStrings} from '../../../shared/i18n';
import {failureOf} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/routes';
import {useAsyncPress} from '../../../shared/ui';

/** The three ways to begin a voucher. `onLeave` is called as one of them opens its screen. */
export function useAddSources(onLeave: () => void) {
  const {camera, gallery} = useDevice();
  const {add, common} = useStrings();
  const navigation = useAppNavigation();
  const [obstacle, setObstacle] = useState<{text: string; denied?: boolean}>();

  function review(picked: PickedImage[]) {
    onLeave();
    // Older Android pickers ignore the limit.
    const images = picked.slice(0, MAX_PHOTOS_AT_ONCE);
    navigation.navigate('Review', {images, leftOut: picked.length - images.length});
  }

  const [takePhoto] = useAsyncPress(async () => {
    if ((await camera.requestPermission()) === 'denied') {
      return setObstacle({text: add.denied.camera, denied: true});
    }
    onLeave();
    navigation.navigate('Camera');
  });

  const [choosePhotos] = useAsyncPress(async () => {
    try {
      const picked = await gallery.pick(MAX_PHOTOS_AT_ONCE);
      if (picked === 'denied') return setObstacle({text: add.denied.gallery, denied: true});
      if (picked.length > 0) review(picked);
    } catch (error) {
      setObstacle({text: add.galleryFailed(common.cause(failureOf(error)))});
    }
  });

  return {obstacle, takePhoto, choosePhotos, enterManually: () => review([])};
}
