import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStrings} from '../../../shared/i18n';
import {layout, Dialog, TextField} from '../../../shared/ui';

const MOST = {hour: 23, minute: 59};
const UNITS = ['hour', 'minute'] as const;

function twoDigits(typed: string, most: number): string | null {
  const digits = typed.normalize('NFKC').trim();
  return /^\d\d?$/.test(digits) && Number(digits) <= most ? digits.padStart(2, '0') : null;
}

interface Props {
  time: string;
  onChoose(time: string): void;
  onClose(): void;
}

export function TimePickerDialog({time, onChoose, onClose}: Props) {
  const {reminderSettings: settings, common} = useStrings();
  const [texts, setTexts] = useState({hour: time.slice(0, 2), minute: time.slice(3)});
  const typed = {
    hour: twoDigits(texts.hour, MOST.hour),
    minute: twoDigits(texts.minute, MOST.minute),
  };

  function save() {
    onChoose(`${typed.hour}:${typed.minute}`);
    onClose();
  }

  return (
    <Dialog
      title={settings.time}
      onDismiss={onClose}
      actions={[
        {label: common.cancel, onPress: onClose},
        {
          label: common.save,
          kind: 'primary',
          disabled: !typed.hour || !typed.minute,
          onPress: save,
        },
      ]}>
      <View style={styles.units}>
        {UNITS.map(unit => (
          <View key={unit} style={layout.fill}>
            <TextField
              selectTextOnFocus
              inputMode="numeric"
              label={settings[unit]}
              value={texts[unit]}
              note={typed[unit] ? undefined : {text: settings.upTo(MOST[unit]), problem: true}}
              onChangeText={text => setTexts(last => ({...last, [unit]: text}))}
            />
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({units: {flexDirection: 'row', gap: 12}});
