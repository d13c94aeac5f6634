import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStrings} from '../../../shared/i18n';
import {AppText, Dialog} from '../../../shared/ui';
import {
  fromTwelveHour,
  PERIODS,
  timeLabel,
  toTwelveHour,
  type TwelveHourTime,
} from '../model/twelveHourTime';
import {ChoiceGrid} from './ChoiceGrid';

const HOURS = Array.from({length: 12}, (_, hour) => String(hour || 12));
const MINUTES = Array.from({length: 12}, (_, step) => String(step * 5).padStart(2, '0'));

interface Props {
  time: string;
  onChoose(time: string): void;
  onClose(): void;
}

export function TimePickerDialog({time, onChoose, onClose}: Props) {
  const {reminderSettings: strings, common} = useStrings();
  const [picked, setPicked] = useState(() => toTwelveHour(time));
  const pick = (part: Partial<TwelveHourTime>) => setPicked(last => ({...last, ...part}));
  // A stored time may lie between the steps.
  const minutes = [...new Set([...MINUTES, toTwelveHour(time).minute])].sort();

  function save() {
    onChoose(fromTwelveHour(picked));
    onClose();
  }

  return (
    <Dialog
      wide
      title={strings.time}
      onDismiss={onClose}
      actions={[
        {label: common.cancel, onPress: onClose},
        {label: common.save, kind: 'primary', onPress: save},
      ]}>
      <AppText kind="title" centered>
        {timeLabel(fromTwelveHour(picked), strings)}
      </AppText>
      <View style={styles.parts}>
        <ChoiceGrid
          hidesLabel
          label={strings.period}
          options={PERIODS}
          chosen={picked.period}
          labelOf={period => strings.periods[period]}
          onChoose={period => pick({period})}
        />
        <ChoiceGrid
          label={strings.hour}
          options={HOURS}
          chosen={picked.hour}
          onChoose={hour => pick({hour})}
        />
        <ChoiceGrid
          label={strings.minute}
          options={minutes}
          chosen={picked.minute}
          onChoose={minute => pick({minute})}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({parts: {gap: 4}});
