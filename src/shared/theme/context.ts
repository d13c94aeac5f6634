import {createContext, use} from 'react';
import {StyleSheet} from 'react-native';
import {PALETTES, type Palette} from './palette';

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = (): Palette => use(PaletteContext);

/** Gives a hook for styles that depend on the palette. Each theme's are built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets: Partial<Record<Palette['scheme'], Styles>> = {};
  const sheetFor = (palette: Palette) =>
    (sheets[palette.scheme] ??= StyleSheet.create(build(palette)));
  return function useStyles(): Styles {
    return sheetFor(usePalette());
  };
}
