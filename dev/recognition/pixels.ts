import type {Frame, Size} from '../../src/shared/device';

export interface Gray extends Size {
  data: Uint8ClampedArray;
}

/** A photo as seen scaled, and turned clockwise about its centre. */
export interface View extends Size {
  photo: ImageBitmap;
  scale: number;
  radians: number;
}

const WORKING_WIDTH = 1000;
const MOST_ENLARGED = 4;
const MOST_PIXELS = 8_000_000;

/** Brings any photo to about one width, so that sizes in pixels mean the same on all of them. */
export function viewOf(photo: ImageBitmap, quarterTurns = 0, tilt = 0): View {
  const radians = (quarterTurns * Math.PI) / 2 - tilt;
  const scale = Math.min(
    Math.max(1, WORKING_WIDTH / (quarterTurns % 2 ? photo.height : photo.width)),
    MOST_ENLARGED,
    Math.sqrt(MOST_PIXELS / (photo.width * photo.height)),
  );
  const [cos, sin] = [Math.abs(Math.cos(radians)), Math.abs(Math.sin(radians))];
  const span = (along: number, across: number) =>
    Math.max(1, Math.round(scale * (along * cos + across * sin)));
  return {
    photo,
    scale,
    radians,
    width: span(photo.width, photo.height),
    height: span(photo.height, photo.width),
  };
}

/** Draws a part of the view at any size, in one resampling from the photo. */
export function render(
  view: View,
  part: Frame = {left: 0, top: 0, ...view},
  {width, height}: Size = part,
): ImageData {
  const context = new OffscreenCanvas(width, height).getContext('2d', {willReadFrequently: true})!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.scale(width / part.width, height / part.height);
  context.translate(view.width / 2 - part.left, view.height / 2 - part.top);
  context.rotate(view.radians);
  context.scale(view.scale, view.scale);
  context.drawImage(view.photo, -view.photo.width / 2, -view.photo.height / 2);
  return context.getImageData(0, 0, width, height);
}

/** Undoes the view's scale and margins. What the view made upright and level stays so. */
export const inPhotoPixels = ({photo, scale, width, height}: View, frame: Frame): Frame => ({
  left: (frame.left - width / 2) / scale + photo.width / 2,
  top: (frame.top - height / 2) / scale + photo.height / 2,
  width: frame.width / scale,
  height: frame.height / scale,
});

const channelBy =
  (toneOf: (red: number, green: number, blue: number) => number) =>
  ({data: rgba, width, height}: ImageData): Gray => {
    const data = new Uint8ClampedArray(width * height);
    for (let index = 0; index < data.length; index++) {
      data[index] = toneOf(rgba[4 * index]!, rgba[4 * index + 1]!, rgba[4 * index + 2]!);
    }
    return {data, width, height};
  };

export const grayOf = channelBy((red, green, blue) => (77 * red + 150 * green + 29 * blue) >> 8);

export const chromaOf = channelBy(
  (red, green, blue) => Math.max(red, green, blue) - Math.min(red, green, blue),
);

export function negativeOf(gray: Gray): Gray {
  const data = new Uint8ClampedArray(gray.data.length);
  for (let index = 0; index < data.length; index++) data[index] = 255 - gray.data[index]!;
  return {...gray, data};
}

/** An unsharp mask: sets each pixel off from its four neighbours at `reach`. */
export function sharpened(gray: Gray, reach: number, amount: number): Gray {
  const {data, width} = gray;
  const near = (index: number, step: number) =>
    (data[index - step] ?? data[index]!) + (data[index + step] ?? data[index]!);
  const blurred = (index: number) => (near(index, reach) + near(index, reach * width)) / 4;
  return {...gray, data: data.map((tone, index) => tone + amount * (tone - blurred(index)))};
}
