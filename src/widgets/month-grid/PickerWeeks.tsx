import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {weeksOf, type Day} from '../../shared/lib';
import {TOUCH_TARGET} from '../../shared/theme';
import {DayCell} from './DayCell';

/** A dialog builds its month as it opens, and with the calendar library that takes over a frame. */
export const PickerWeeks = memo(function PickerWeeks({month}: {month: Day}) {
  return weeksOf(month).map((week, row) => (
    <View key={row} style={styles.week}>
      {week.map((day, column) =>
        day ? <DayCell key={column} day={day} /> : <View key={column} style={styles.blank} />,
      )}
    </View>
  ));
});

const styles = StyleSheet.create({
  week: {flexDirection: 'row', justifyContent: 'space-around'},
  blank: {width: TOUCH_TARGET},
});
