import type {Frame} from '../../../shared/device';
import {count} from './text';

export const rightOf = (frame: Frame) => frame.left + frame.width;
export const bottomOf = (frame: Frame) => frame.top + frame.height;
export const centerOf = (frame: Frame) => frame.left + frame.width / 2;
export const middleOf = (frame: Frame) => frame.top + frame.height / 2;

export function boxAround(frames: Frame[]): Frame {
  const left = Math.min(...frames.map(frame => frame.left));
  const top = Math.min(...frames.map(frame => frame.top));
  return {
    left,
    top,
    width: Math.max(...frames.map(rightOf)) - left,
    height: Math.max(...frames.map(bottomOf)) - top,
  };
}

export const medianOf = (values: number[]) =>
  [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;

export const shareColumn = (a: Frame, b: Frame) => a.left < rightOf(b) && b.left < rightOf(a);

export const overlap = (a: Frame, b: Frame) =>
  shareColumn(a, b) && a.top < bottomOf(b) && b.top < bottomOf(a);

export const shareRow = (a: Frame, b: Frame) =>
  Math.abs(middleOf(a) - middleOf(b)) < Math.max(a.height, b.height) / 2;

/** Whether `next` follows `first` after no more than a space, in like type on the same baseline. */
export function runsOn(first: Frame, next: Frame): boolean {
  const height = Math.max(first.height, next.height);
  const gap = next.left - rightOf(first);
  return (
    gap > 0 &&
    gap < height &&
    Math.abs(bottomOf(first) - bottomOf(next)) < height / 5 &&
    Math.min(first.height, next.height) > 0.7 * height
  );
}

/** Whether `lower` is set flush left with `upper` or centred on it, within `gap` line heights. */
export function sitsUnder(upper: Frame, lower: Frame, gap: number): boolean {
  const height = Math.max(upper.height, lower.height);
  const offset = Math.min(
    Math.abs(upper.left - lower.left),
    Math.abs(centerOf(upper) - centerOf(lower)),
  );
  return (
    offset < height &&
    middleOf(lower) > bottomOf(upper) &&
    lower.top - bottomOf(upper) < gap * height
  );
}

/** About how wide a text is, in Hangul syllables. */
export function widthInSyllables(text: string): number {
  const wide = count(text, /[가-힣▶■※MW]/g);
  const narrow = count(text, /[ .,:;!'|()[\]ijlrtfI-]/g);
  return wide + 0.32 * narrow + 0.63 * (text.length - wide - narrow);
}

/** A frame's height depends on which letters it holds, so their width has the greater say. */
export const typeSize = (text: string, frame: Frame) =>
  (0.8 * frame.width) / widthInSyllables(text) + 0.2 * frame.height;

/** The frame as it would be had the photo been level. Rows drop by `slope` for each pixel right. */
export function levelled(frame: Frame, slope: number): Frame {
  const height = Math.max(frame.height - frame.width * Math.abs(slope), frame.height / 4);
  return {
    left: frame.left + middleOf(frame) * slope,
    top: middleOf(frame) - centerOf(frame) * slope - height / 2,
    width: frame.width,
    height,
  };
}
