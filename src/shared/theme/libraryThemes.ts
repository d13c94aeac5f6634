import type {Theme} from '@react-navigation/native';
import {configureFonts, type MD3Theme} from 'react-native-paper';
import {CORNER_RADIUS, FONT_FAMILIES} from './measures';
import type {Palette} from './palette';

/** Paper fills in the rest. Importing one of its own themes would bundle the whole library. */
export function paperThemeOf(palette: Palette): Partial<MD3Theme> {
  const {background, foreground, secondary, danger, field, tag, backdrop} = palette;
  return {
    dark: palette.scheme === 'dark',
    roundness: CORNER_RADIUS,
    fonts: configureFonts({config: {fontFamily: FONT_FAMILIES.plain, fontWeight: '400'}}),
    colors: {
      primary: foreground,
      onPrimary: background,
      primaryContainer: tag,
      onPrimaryContainer: foreground,
      secondary: foreground,
      onSecondary: background,
      secondaryContainer: tag,
      onSecondaryContainer: foreground,
      tertiary: foreground,
      onTertiary: background,
      tertiaryContainer: tag,
      onTertiaryContainer: foreground,
      error: danger,
      onError: background,
      errorContainer: field,
      onErrorContainer: danger,
      background,
      onBackground: foreground,
      surface: background,
      onSurface: foreground,
      surfaceVariant: field,
      onSurfaceVariant: secondary,
      surfaceDisabled: tag,
      onSurfaceDisabled: secondary,
      inverseSurface: foreground,
      inverseOnSurface: background,
      inversePrimary: background,
      outline: foreground,
      outlineVariant: tag,
      shadow: foreground,
      scrim: backdrop,
      backdrop,
      elevation: {
        level0: 'transparent',
        level1: background,
        level2: background,
        level3: background,
        level4: background,
        level5: background,
      },
    },
  };
}

export function navigationThemeOf(palette: Palette): Theme {
  const plain = {fontFamily: FONT_FAMILIES.plain, fontWeight: 'normal'} as const;
  const bold = {...plain, fontFamily: FONT_FAMILIES.bold};
  return {
    dark: palette.scheme === 'dark',
    fonts: {regular: plain, medium: plain, bold, heavy: bold},
    colors: {
      primary: palette.foreground,
      background: palette.background,
      card: palette.background,
      text: palette.foreground,
      border: palette.tag,
      notification: palette.danger,
    },
  };
}
