import type {ReactNode} from 'react';
import {CORNER_RADIUS, TOUCH_TARGET, themedStyles} from '../theme';
import type {Action} from './ActionButton';
import {AppPressable} from './AppPressable';
import {Icon, type IconName} from './icons/Icon';
import {layout} from './layout';
import {memoExceptPress} from './memoExcept';

interface Props extends Action {
  icon: IconName;
  hint?: string;
  children?: ReactNode;
}

export const IconOnlyButton = memoExceptPress(function IconOnlyButton(props: Props) {
  const {icon, label, hint, onPress, children} = props;
  const styles = useStyles();
  return (
    <AppPressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={({pressed}) => [layout.centered, styles.button, pressed && styles.pressed]}>
      <Icon name={icon} size={26} />
      {children}
    </AppPressable>
  );
});

const useStyles = themedStyles(palette => ({
  button: {width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: CORNER_RADIUS},
  pressed: {backgroundColor: palette.tag},
}));
