import {memo} from 'react';
import {useOpenAddSheet} from '../../features/register-voucher';
import {useStrings} from '../../shared/i18n';
import {PRESSED, raised, themedStyles} from '../../shared/theme';
import {AppPressable, Icon, layout} from '../../shared/ui';

export const ADD_BUTTON_SIZE = 56;

/** Floats over a gap in the tab bar. Over a list, it would always hide some row's D-day. */
export const TabBarAddButton = memo(function TabBarAddButton() {
  const styles = useStyles();
  const {add} = useStrings();
  const openAddSheet = useOpenAddSheet();
  return (
    <AppPressable
      role="button"
      aria-label={add.title}
      onPress={openAddSheet}
      style={({pressed}) => [layout.centered, styles.button, pressed && styles.pressed]}>
      <Icon name="plus" size={32} tone="background" />
    </AppPressable>
  );
});

const useStyles = themedStyles(palette => ({
  button: {
    ...raised(palette.foreground, palette.softShadow),
    position: 'absolute',
    top: 4,
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: ADD_BUTTON_SIZE / 2,
    backgroundColor: palette.foreground,
  },
  pressed: PRESSED,
}));
