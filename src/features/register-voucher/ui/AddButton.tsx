import {useStrings} from '../../../shared/i18n';
import {useAppNavigation} from '../../../shared/routes';
import {GUTTER, themedStyles} from '../../../shared/theme';
import {AppPressable, Icon, layout} from '../../../shared/ui';

const SIZE = 56;

/** Lets a list's last row scroll clear of the button. */
export const CLEAR_OF_ADD_BUTTON = {paddingBottom: SIZE + 20};

export function AddButton() {
  const styles = useStyles();
  const {add} = useStrings();
  const navigation = useAppNavigation();
  return (
    <AppPressable
      role="button"
      aria-label={add.title}
      onPress={() => navigation.navigate('Tabs', {adding: true})}
      style={({pressed}) => [layout.centered, styles.button, pressed && styles.pressed]}>
      <Icon name="plus" size={32} tone="background" />
    </AppPressable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: 8,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    backgroundColor: palette.foreground,
  },
  pressed: {transform: [{scale: 0.92}], backgroundColor: palette.secondary},
}));
