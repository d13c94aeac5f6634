import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
// The package's index would bring its agenda, its timeline and most of lodash into the bundle.
import Calendar from 'react-native-calendars/src/calendar';
import {useDates, useStrings} from '../../shared/i18n';
import {addMonths, type Day} from '../../shared/lib';
import {selectToday, useAppSelector} from '../../shared/store';
import {AppText, IconOnlyButton, layout, LiveText} from '../../shared/ui';
import {DayCell, GridContext, type DayMark} from './DayCell';

const BARE = {calendarBackground: 'transparent', weekVerticalMargin: 0};
const NoHeader = () => null;

// Keyed by month: moved any other way, the library announces the month in English.
const Weeks = memo(function Weeks({month}: {month: Day}) {
  return (
    <Calendar
      key={month}
      current={month}
      hideExtraDays
      theme={BARE}
      style={styles.weeks}
      customHeader={NoHeader}
      dayComponent={DayCell}
    />
  );
});

const Weekdays = memo(function Weekdays() {
  const dates = useDates();
  return (
    <View style={styles.weekdays} aria-hidden>
      {dates.weekdays.map(weekday => (
        <AppText
          key={weekday}
          kind="small"
          tone="secondary"
          centered
          maxFontSizeMultiplier={1.3}
          style={layout.fill}>
          {weekday}
        </AppText>
      ))}
    </View>
  );
});

interface Props {
  /** Any day of the month to show. */
  month: Day;
  onMonthChange(month: Day): void;
  chosen: Day | null;
  earliest?: Day;
  onChoose(day: Day): void;
  markOf?(day: Day): DayMark;
}

export const MonthGrid = memo(function MonthGrid({month, onMonthChange, ...grid}: Props) {
  const {calendar} = useStrings();
  const dates = useDates();
  const today = useAppSelector(selectToday);
  const step = (months: number) => onMonthChange(addMonths(month, months));

  return (
    <View>
      <View style={layout.row}>
        <IconOnlyButton icon="left" label={calendar.previousMonth} onPress={() => step(-1)} />
        <LiveText kind="strong" centered style={layout.fill}>
          {dates.format(month, 'month')}
        </LiveText>
        <IconOnlyButton icon="right" label={calendar.nextMonth} onPress={() => step(1)} />
      </View>
      <Weekdays />
      <GridContext value={{...grid, today}}>
        <Weeks month={`${month.slice(0, 7)}-01`} />
      </GridContext>
    </View>
  );
});

const styles = StyleSheet.create({
  weekdays: {flexDirection: 'row', paddingTop: 4, paddingBottom: 8},
  weeks: {paddingLeft: 0, paddingRight: 0},
});
