import type {Gallery} from '../../src/shared/device';
import {warmUp} from '../recognition';
import {pickedImageOf} from './images';
import {phone} from './phone';

export const gallery: Gallery = {
  async pick() {
    if (!phone.get().galleryAllowed) return 'denied';
    warmUp();
    const chooser = document.createElement('input');
    Object.assign(chooser, {type: 'file', accept: 'image/*', multiple: true, hidden: true});
    document.body.append(chooser);
    await new Promise(resolve => {
      chooser.onchange = chooser.oncancel = resolve;
      chooser.click();
    });
    chooser.remove();
    return [...(chooser.files ?? [])].map(pickedImageOf);
  },
};
