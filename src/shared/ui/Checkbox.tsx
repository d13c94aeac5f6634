import {View} from 'react-native';
import {BORDER_WIDTH, themedStyles} from '../theme';
import {Icon} from './icons/Icon';
import {layout} from './layout';

/** Only the picture of one: the row that holds it takes the role and the tap. */
export function Checkbox({checked}: {checked: boolean}) {
  const styles = useStyles();
  return (
    <View style={[layout.centered, styles.box, checked && styles.checked]}>
      {checked && <Icon name="check" size={20} tone="background" />}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    width: 24,
    height: 24,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.foreground,
    borderRadius: 4,
  },
  checked: {backgroundColor: palette.foreground},
}));
