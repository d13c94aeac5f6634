import {View} from 'react-native';
import {BORDER_WIDTH, themedStyles} from '../theme';

export function ProgressBar({label, fraction}: {label: string; fraction: number}) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.filled, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {padding: 2, borderWidth: BORDER_WIDTH, borderColor: palette.foreground, borderRadius: 4},
  filled: {height: 8, backgroundColor: palette.foreground},
}));
