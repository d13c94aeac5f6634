import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStrings} from '../../../shared/i18n';
import {AppText, Chip, Dialog} from '../../../shared/ui';
import {
  fromTwelveHour,
  PERIODS,
  timeLabel,
  toTwelveHour,
  type TwelveHourTime,
} from '../model/twelveHourTime';

const HOURS = Array.from({length: 12}, (_, hour) => String(hour || 12));
const MINUTES = Array.from({length: 12}, (_, step) => String(step * 5).padStart(2, '0'));
const MAX_COLUMNS = 6;

interface GridProps<Option> {
  label: string;
  options: readonly Option[];
  chosen: Option;
  labelOf?(option: Option): string;
  onChoose(option: Option): void;
}

function ChoiceGrid<Option extends string>(props: GridProps<Option>) {
  const {label, options, chosen, labelOf = String, onChoose} = props;
  // Rounded down, or a row's last cell could wrap.
  const width = `${Math.floor(1000 / Math.min(options.length, MAX_COLUMNS)) / 10}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => (
        <View key={option} style={[styles.cell, {width}]}>
          <Chip
            role="radio"
            label={labelOf(option)}
            chosen={option === chosen}
            onPress={() => onChoose(option)}
          />
        </View>
      ))}
    </View>
  );
}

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
          label={strings.period}
          options={PERIODS}
          chosen={picked.period}
          labelOf={period => strings.periods[period]}
          onChoose={period => pick({period})}
        />
        <AppText kind="small" tone="secondary">
          {strings.hour}
        </AppText>
        <ChoiceGrid
          label={strings.hour}
          options={HOURS}
          chosen={picked.hour}
          onChoose={hour => pick({hour})}
        />
        <AppText kind="small" tone="secondary">
          {strings.minute}
        </AppText>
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

const styles = StyleSheet.create({
  parts: {gap: 4},
  // Reaches into the dialog's padding, so that six full-size targets fit on the smallest phone.
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8},
  cell: {padding: 2},
});
