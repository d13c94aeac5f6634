import {View} from 'react-native';
import {CORNER_RADIUS, BORDER_WIDTH, themedStyles} from '../theme';
import type {Action} from './ActionButton';
import {AppText} from './AppText';
import {ListRow} from './ListRow';
import {Icon} from './icons/Icon';
import {layout} from './layout';
import {memoExceptPress} from './memoExcept';

export const ToggleRow = memoExceptPress(function ToggleRow(props: Action & {on: boolean}) {
  const {label, on, onPress} = props;
  const styles = useStyles();
  return (
    <ListRow role="switch" aria-checked={on} label={label} onPress={onPress}>
      <AppText style={layout.fill}>{label}</AppText>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[layout.centered, styles.knob, on && styles.knobOn]}>
          {on && <Icon name="check" size={18} />}
        </View>
      </View>
    </ListRow>
  );
});

const useStyles = themedStyles(palette => ({
  track: {
    width: 52,
    padding: 2,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.foreground,
    borderRadius: CORNER_RADIUS,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: palette.foreground},
  knob: {width: 22, height: 22, borderRadius: 4, backgroundColor: palette.secondary},
  knobOn: {backgroundColor: palette.background},
}));
