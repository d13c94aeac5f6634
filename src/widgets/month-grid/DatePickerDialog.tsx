import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStrings} from '../../shared/i18n';
import type {Day} from '../../shared/lib';
import {selectToday, useAppSelector} from '../../shared/store';
import {Dialog} from '../../shared/ui';
import {MonthGrid} from './MonthGrid';
import {PickerWeeks} from './PickerWeeks';

interface Props {
  title: string;
  chosen: Day | null;
  /** Days before this one can't be chosen. */
  earliest?: Day;
  onChoose(day: Day): void;
  onClose(): void;
}

export function DatePickerDialog({title, chosen, earliest, onChoose, onClose}: Props) {
  const {common} = useStrings();
  const today = useAppSelector(selectToday);
  const [month, setMonth] = useState(chosen ?? earliest ?? today);

  function choose(day: Day) {
    onClose();
    onChoose(day);
  }

  return (
    <Dialog
      wide
      title={title}
      onDismiss={onClose}
      actions={[{label: common.cancel, onPress: onClose}]}>
      <View style={styles.sixWeeks}>
        <MonthGrid
          Weeks={PickerWeeks}
          month={month}
          onMonthChange={setMonth}
          chosen={chosen}
          earliest={earliest}
          onChoose={choose}
        />
      </View>
    </Dialog>
  );
}

// A steady height keeps the arrows under the thumb from month to month.
const styles = StyleSheet.create({sixWeeks: {minHeight: 364, marginHorizontal: -16}});
