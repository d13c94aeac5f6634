import {View} from 'react-native';
import {CORNER, themedStyles} from '../theme';
import {Copy} from './Copy';

export function Tag({label, urgent}: {label: string; urgent?: boolean}) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, urgent && styles.urgent]}>
      <Copy kind="tag" tone={urgent ? 'background' : 'foreground'}>
        {label}
      </Copy>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  tag: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: CORNER,
    backgroundColor: palette.tag,
  },
  urgent: {backgroundColor: palette.danger},
}));
