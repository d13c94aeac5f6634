import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectUnused, selectVouchersByDay, statusOf} from '../../entities/voucher';
import {useDates, useStrings} from '../../shared/i18n';
import {inSameMonth, type Day} from '../../shared/lib';
import {useTabSelector} from '../../shared/routes';
import {selectToday, useAppSelector} from '../../shared/store';
import {Chip, AppText, layout, Page, SectionTitle} from '../../shared/ui';
import {CalendarWeeks, MonthGrid} from '../../widgets/month-grid';
import {VoucherList} from '../../widgets/voucher-list';

const COMING_UP = 3;

export function CalendarPage() {
  const {calendar, tabs} = useStrings();
  const dates = useDates();
  const today = useAppSelector(selectToday);
  const byDay = useTabSelector(selectVouchersByDay);
  const unused = useTabSelector(selectUnused);
  // Null follows today, across midnight too.
  const [tappedDay, setTappedDay] = useState<Day | null>(null);
  const [steppedTo, setSteppedTo] = useState<Day | null>(null);
  const [todayTaps, setTodayTaps] = useState(0);
  const chosen = tappedDay ?? today;
  const month = steppedTo ?? chosen;
  // In any month but the chosen day's, the list is of the whole month.
  const day = inSameMonth(chosen, month) ? chosen : null;

  const expiring = useMemo(() => {
    const days = day ? [day] : [...byDay.keys()].filter(other => inSameMonth(other, month));
    return days.flatMap(one => byDay.get(one) ?? []);
  }, [byDay, day, month]);
  const entries = useMemo(() => {
    const next = day ? unused.filter(({expiryDate}) => expiryDate > day).slice(0, COMING_UP) : [];
    return next.length > 0 ? [...expiring, calendar.next, ...next] : expiring;
  }, [calendar, day, expiring, unused]);

  const markOf = useCallback(
    (date: Day) => {
      const vouchers = byDay.get(date) ?? [];
      return {
        count: vouchers.length,
        live: vouchers.some(one => statusOf(one, today) === 'unused'),
      };
    },
    [byDay, today],
  );

  function showToday() {
    setTappedDay(null);
    setSteppedTo(null);
    setTodayTaps(todayTaps + 1);
  }

  const header = (
    <>
      <View style={styles.grid}>
        <MonthGrid
          Weeks={CalendarWeeks}
          month={month}
          onMonthChange={setSteppedTo}
          chosen={chosen}
          onChoose={setTappedDay}
          markOf={markOf}
        />
      </View>
      <SectionTitle inset>{day ? dates.format(day, 'heading') : calendar.wholeMonth}</SectionTitle>
      {expiring.length === 0 && (
        <AppText tone="secondary" style={layout.gutters}>
          {day ? calendar.nothing : calendar.nothingInMonth}
        </AppText>
      )}
    </>
  );
  return (
    <Page title={tabs.Calendar} tools={<Chip label={calendar.today} onPress={showToday} />}>
      <VoucherList
        entries={entries}
        view={`${month} ${day}`}
        scrollsToTopOn={todayTaps}
        header={header}
      />
    </Page>
  );
}

// Narrower than the gutter, so that seven days stay 44 px wide on a 320 px screen.
const styles = StyleSheet.create({grid: {paddingHorizontal: 6}});
