import type {ReactNode} from 'react';
import {View} from 'react-native';
import {raised, PRESSED, themedStyles} from '../theme';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {memoExceptPress} from './memoExcept';
import {MAX_BUTTON_TEXT_SCALE} from './textSize';

export const BUTTON_HEIGHT = 52;
const LABEL_TONES = {
  primary: 'background',
  plain: 'foreground',
  danger: 'danger',
  disabled: 'secondary',
} as const;

export interface Action {
  label: string;
  onPress(): void;
}

export interface ActionButtonProps extends Action {
  kind?: 'primary' | 'plain' | 'danger';
  disabled?: boolean;
  /** Ignores presses without changing its look, for a wait too short to show. */
  busy?: boolean;
}

export const ActionButton = memoExceptPress(function ActionButton(props: ActionButtonProps) {
  const {label, onPress, kind = 'plain', disabled, busy} = props;
  const styles = useStyles();
  const look = disabled ? 'disabled' : kind;
  return (
    <AppPressable
      role="button"
      aria-label={label}
      disabled={disabled || busy}
      identity={label}
      onPress={onPress}
      style={({pressed}) => [styles.button, styles[look], pressed && styles.pressed]}>
      <AppText
        kind="strong"
        tone={LABEL_TONES[look]}
        centered
        maxFontSizeMultiplier={MAX_BUTTON_TEXT_SCALE}>
        {label}
      </AppText>
    </AppPressable>
  );
});

/** Lays buttons side by side, at equal widths. */
export function ButtonRow({children}: {children?: ReactNode}) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles(palette => ({
  row: {flexDirection: 'row', alignSelf: 'stretch', gap: 12, minHeight: BUTTON_HEIGHT},
  button: {flex: 1, minHeight: BUTTON_HEIGHT, justifyContent: 'center', padding: 6},
  primary: {...raised(palette.foreground, palette.softShadow), backgroundColor: palette.foreground},
  plain: {...raised(palette.foreground), backgroundColor: palette.background},
  danger: {...raised(palette.danger), backgroundColor: palette.background},
  disabled: {...raised(palette.tag), backgroundColor: palette.field},
  pressed: PRESSED,
}));
