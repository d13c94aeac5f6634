import type {ColorScheme} from '../device';

const channels = (hex: string) => [1, 3, 5].map(index => parseInt(hex.slice(index, index + 2), 16));

function blend(top: string, bottom: string, share: number): string {
  const under = channels(bottom);
  const mixed = channels(top).map(
    (value, index) => value * share + (under[index] ?? 0) * (1 - share),
  );
  return `#${mixed.map(value => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

function paletteOf(scheme: ColorScheme, background: string, foreground: string, danger: string) {
  const tone = (share: number) => blend(foreground, background, share);
  return {
    scheme,
    background,
    foreground,
    danger,
    secondary: tone(0.7),
    softShadow: tone(0.38),
    // On a dark ground, the same share is much harder to see.
    outline: tone(scheme === 'dark' ? 0.38 : 0.2),
    tag: tone(0.12),
    field: tone(0.06),
    backdrop: 'rgba(0, 0, 0, 0.6)',
  };
}

export type Palette = ReturnType<typeof paletteOf>;

export const PALETTES: Record<ColorScheme, Palette> = {
  light: paletteOf('light', '#FAF6EA', '#1E1A14', '#C0261C'),
  dark: paletteOf('dark', '#12100C', '#F4E7C5', '#FF7566'),
};

/** Scanners need black on white, whatever the theme. */
export const PRINT = {black: '#000000', white: '#FFFFFF'};
