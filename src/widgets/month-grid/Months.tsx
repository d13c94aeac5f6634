import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
// The package's index would bring its agenda, its timeline and most of lodash into the bundle.
import Calendar from 'react-native-calendars/src/calendar';
import {addMonths, inSameMonth, type Day} from '../../shared/lib';
import {inertIf, useNextFrame} from '../../shared/ui';
import {DayCell, GridContext, type Grid} from './DayCell';

const BARE = {calendarBackground: 'transparent', weekVerticalMargin: 0};
const NoHeader = () => null;

// One for each month: moved to another, the library announces that month in English.
const Weeks = memo(function Weeks({month}: {month: Day}) {
  return (
    <Calendar
      current={month}
      hideExtraDays
      theme={BARE}
      style={styles.weeks}
      customHeader={NoHeader}
      dayComponent={DayCell}
    />
  );
});

const Month = memo(function Month({month, ...grid}: Grid & {month: Day}) {
  return (
    <GridContext value={grid}>
      <Weeks month={month} />
    </GridContext>
  );
});

/** A month takes more than a frame to draw, so its two neighbours are drawn ahead, out of sight. */
export function Months({shown, chosen, ...grid}: Grid & {shown: Day}) {
  const settled = useNextFrame<Day | null>(shown, null);
  const ahead = settled ? [-1, 0, 1].map(step => addMonths(settled, step)) : [];
  return [...new Set([shown, ...ahead])].map(month => (
    <View key={month} {...inertIf(month !== shown)} style={month !== shown && styles.hidden}>
      <Month
        {...grid}
        month={month}
        chosen={chosen && inSameMonth(chosen, month) ? chosen : null}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  weeks: {paddingLeft: 0, paddingRight: 0},
  hidden: {display: 'none'},
});
