import {View} from 'react-native';
import {useStrings} from '../../shared/i18n';
import {Chip, layout} from '../../shared/ui';

export function RescanButton({busy, onPress}: {busy: boolean; onPress(): void}) {
  const {edit, review} = useStrings();
  return (
    <View style={layout.wrap}>
      <Chip label={busy ? review.reading : edit.rescan} disabled={busy} onPress={onPress} />
    </View>
  );
}
