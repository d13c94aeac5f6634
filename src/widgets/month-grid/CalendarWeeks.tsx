import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {DateData} from 'react-native-calendars';
// The package's index would bring its agenda, its timeline and most of lodash into the bundle.
import Calendar from 'react-native-calendars/src/calendar';
import type {Day} from '../../shared/lib';
import {DayCell} from './DayCell';

const BARE = {calendarBackground: 'transparent', weekVerticalMargin: 0};
const NoHeader = () => null;
const CalendarDay = ({date}: {date?: DateData}) => date && <DayCell day={date.dateString} />;

// One for each month: moved to another, the library announces that month in English.
export const CalendarWeeks = memo(function CalendarWeeks({month}: {month: Day}) {
  return (
    <Calendar
      current={month}
      hideExtraDays
      theme={BARE}
      style={styles.weeks}
      customHeader={NoHeader}
      dayComponent={CalendarDay}
    />
  );
});

const styles = StyleSheet.create({weeks: {paddingLeft: 0, paddingRight: 0}});
