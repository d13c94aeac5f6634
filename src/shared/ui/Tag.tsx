import {View} from 'react-native';
import {CORNER_RADIUS, themedStyles} from '../theme';
import {AppText} from './AppText';

export function Tag({label, urgent}: {label: string; urgent?: boolean}) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, urgent && styles.urgent]}>
      <AppText kind="tag" tone={urgent ? 'background' : 'foreground'}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  tag: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: CORNER_RADIUS,
    backgroundColor: palette.tag,
  },
  urgent: {backgroundColor: palette.danger},
}));
