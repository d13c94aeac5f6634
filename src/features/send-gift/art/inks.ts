import {interpolateColor} from 'react-native-reanimated';
import {PALETTES, PRINT} from '../../../shared/theme';

const {background, foreground, danger, secondary, softShadow, tag} = PALETTES.light;

const redOver = (under: string, share: number) =>
  interpolateColor(share, [0, 1], [under, danger], 'RGB', {gamma: 1});

/** The pictures are printed in the ticket's black and red, and tints of the two. */
export const INKS: Record<string, string> = {
  '#': foreground,
  d: secondary, // dark grey
  g: softShadow, // grey
  l: tag, // light grey
  '-': background,
  w: PRINT.white,
  m: redOver(foreground, 0.65), // maroon
  r: danger,
  c: redOver(background, 0.84), // coral
  p: redOver(background, 0.46), // pink
  b: redOver(background, 0.18), // blush
};
