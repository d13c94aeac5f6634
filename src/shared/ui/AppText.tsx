import {memo, use} from 'react';
import type {TextProps} from 'react-native';
import {TEXT_STYLES, themedStyles} from '../theme';
import {MAX_TEXT_SCALE, TextSizeContext} from './textSize';

export type Tone = 'foreground' | 'secondary' | 'danger' | 'background';

interface Props extends TextProps {
  kind?: keyof typeof TEXT_STYLES;
  tone?: Tone;
  centered?: boolean;
}

// These are large already, so they grow less than the rest.
const LARGE_KINDS = new Set(['hero', 'title', 'digits']);

/** All of the app's text. */
export const AppText = memo(function AppText(props: Props) {
  const {kind = 'plain', tone = 'foreground', centered, style, ...rest} = props;
  const styles = useStyles();
  const {Text} = use(TextSizeContext);
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={LARGE_KINDS.has(kind) ? 1.25 : MAX_TEXT_SCALE}
      style={[TEXT_STYLES[kind], styles[tone], centered && styles.centered, style]}
      {...rest}
    />
  );
});

const useStyles = themedStyles(palette => ({
  foreground: {color: palette.foreground},
  secondary: {color: palette.secondary},
  danger: {color: palette.danger},
  background: {color: palette.background},
  centered: {textAlign: 'center'},
}));
