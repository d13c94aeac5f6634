import {View} from 'react-native';
import {CORNER, OUTLINE, themedStyles} from '../theme';
import {AppText} from './AppText';
import {FlatRow} from './FlatRow';
import {Glyph} from './glyphs/Glyph';
import {layout} from './layout';

interface Props {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

export function ToggleRow({label, on, onChange}: Props) {
  const styles = useStyles();
  return (
    <FlatRow role="switch" aria-checked={on} label={label} onPress={() => onChange(!on)}>
      <AppText style={layout.fill}>{label}</AppText>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[layout.centered, styles.knob, on && styles.knobOn]}>
          {on && <Glyph name="check" size={18} />}
        </View>
      </View>
    </FlatRow>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    width: 52,
    padding: 2,
    borderWidth: OUTLINE,
    borderColor: palette.foreground,
    borderRadius: CORNER,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: palette.foreground},
  knob: {width: 22, height: 22, borderRadius: 4, backgroundColor: palette.secondary},
  knobOn: {backgroundColor: palette.background},
}));
