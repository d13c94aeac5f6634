import type {ReactNode} from 'react';
import {type PressableProps} from 'react-native';
import {GUTTER, themedStyles} from '../theme';
import type {Action} from './ActionButton';
import {AppPressable} from './AppPressable';

interface Props
  extends Action, Pick<PressableProps, 'role' | 'aria-checked' | 'accessibilityHint'> {
  /** What a swipe offers, for those who use a screen reader. */
  shortcut?: Action;
  children: ReactNode;
}

export function ListRow({label, onPress, shortcut, ...rest}: Props) {
  const styles = useStyles();
  return (
    <AppPressable
      role="button"
      aria-label={label}
      identity={label}
      accessibilityActions={shortcut && [{name: 'shortcut', label: shortcut.label}]}
      onAccessibilityAction={() => shortcut?.onPress()}
      onPress={onPress}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    backgroundColor: palette.background,
  },
  pressed: {backgroundColor: palette.field},
}));
