import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {CORNER, TARGET, themedStyles} from '../theme';
import type {Action} from './ActionButton';
import {Glyph, type GlyphName} from './glyphs/Glyph';
import {layout} from './layout';

interface Props extends Action {
  glyph: GlyphName;
  hint?: string;
  children?: ReactNode;
}

export function GlyphButton({glyph, label, hint, onPress, children}: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={({pressed}) => [layout.centered, styles.button, pressed && styles.pressed]}>
      <Glyph name={glyph} size={26} />
      {children}
    </Pressable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {width: TARGET, height: TARGET, borderRadius: CORNER},
  pressed: {backgroundColor: palette.tag},
}));
