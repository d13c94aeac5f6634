import type {Frame, Size} from '../../../shared/device';
import {bottomOf, boxAround, middleOf, overlap, rightOf} from '../page/geometry';

/** `start` with those of `frames`, nearest first, that it can take in without touching a barrier. */
export function grownOver(start: Frame, frames: Frame[], barriers: Frame[]): Frame {
  const distance = (frame: Frame) => Math.abs(middleOf(frame) - middleOf(start));
  return [...frames]
    .sort((a, b) => distance(a) - distance(b))
    .reduce((box, frame) => {
      const grown = boxAround([box, frame]);
      return barriers.some(barrier => overlap(barrier, grown)) ? box : grown;
    }, start);
}

/** `box` with margins, which stop short of everything `foreign`, in fractions of the picture. */
export function withMargins(
  box: Frame,
  margin: number,
  headroom: number,
  foreign: Frame[],
  size: Size,
) {
  let [left, top] = [
    Math.max(0, box.left - margin),
    Math.max(0, box.top - Math.max(margin, headroom)),
  ];
  let [right, bottom] = [
    Math.min(size.width, rightOf(box) + margin),
    Math.min(size.height, bottomOf(box) + margin),
  ];
  for (const other of foreign) {
    if (
      rightOf(other) <= left ||
      other.left >= right ||
      bottomOf(other) <= top ||
      other.top >= bottom
    )
      continue;
    const clearance = Math.min(margin, other.height) / 4;
    if (middleOf(other) < box.top)
      top = Math.max(bottomOf(other), Math.min(box.top, bottomOf(other) + clearance));
    else if (middleOf(other) > bottomOf(box)) bottom = other.top;
    else if (other.left >= rightOf(box)) right = other.left;
    else if (rightOf(other) <= box.left) left = rightOf(other);
  }
  if (right <= left || bottom <= top) return null;
  return {
    left: left / size.width,
    top: top / size.height,
    width: (right - left) / size.width,
    height: (bottom - top) / size.height,
  };
}
