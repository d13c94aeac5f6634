import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {AppText} from './AppText';
import {layout} from './layout';

export function Spinner({label}: {label: string}) {
  return (
    <View style={[layout.row, layout.centered]} aria-live="polite">
      <ActivityIndicator size={20} aria-label={label} />
      <AppText kind="smallStrong" style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}
