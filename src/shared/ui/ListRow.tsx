import type {ReactNode} from 'react';
import {type PressableProps} from 'react-native';
import {GUTTER, themedStyles} from '../theme';
import type {Action} from './ActionButton';
import {AppPressable} from './AppPressable';

export interface ListRowProps
  extends Action, Pick<PressableProps, 'role' | 'aria-checked' | 'accessibilityHint'> {
  /** What a swipe offers, for those who use a screen reader. */
  shortcut?: Action;
  /** A screen reader offers this by name too. */
  longPress?: Action;
  children: ReactNode;
}

export function ListRow({label, onPress, shortcut, longPress, ...rest}: ListRowProps) {
  const styles = useStyles();
  const actions = Object.entries({shortcut, longpress: longPress}).flatMap(([name, action]) =>
    action ? {name, label: action.label} : [],
  );
  return (
    <AppPressable
      role="button"
      aria-label={label}
      identity={label}
      accessibilityActions={actions.length > 0 ? actions : undefined}
      onAccessibilityAction={({nativeEvent}) =>
        (nativeEvent.actionName === 'shortcut' ? shortcut : longPress)?.onPress()
      }
      onPress={onPress}
      onLongPress={longPress?.onPress}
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
