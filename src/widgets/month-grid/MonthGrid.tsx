import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {useDates, useStrings} from '../../shared/i18n';
import {addMonths, startOfMonth, type Day} from '../../shared/lib';
import {selectToday, useAppSelector} from '../../shared/store';
import {AppText, IconOnlyButton, layout, LiveText} from '../../shared/ui';
import type {DayMark} from './DayCell';
import {Months, type WeekLayout} from './Months';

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

interface Props extends WeekLayout {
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
  const onChoose = useLatestCallback(grid.onChoose);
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
      <Months {...grid} shown={startOfMonth(month)} today={today} onChoose={onChoose} />
    </View>
  );
});

const styles = StyleSheet.create({
  weekdays: {flexDirection: 'row', paddingTop: 4, paddingBottom: 8},
});
