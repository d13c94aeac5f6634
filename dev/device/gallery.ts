import type {Gallery} from '../../src/shared/device';
import {warmUp} from '../recognition';
import {chooseFiles} from './chooseFiles';
import {pickedImageOf} from './images';
import {phone} from './phone';

export const gallery: Gallery = {
  async pick() {
    if (!phone.get().galleryAllowed) return 'denied';
    warmUp();
    return (await chooseFiles({accept: 'image/*', multiple: true})).map(pickedImageOf);
  },
};
