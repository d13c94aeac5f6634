import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectUnused, selectVouchersByDay, statusOf} from '../../entities/voucher';
import {useDates, useStrings} from '../../shared/i18n';
import type {Day} from '../../shared/lib';
import {selectToday, useAppSelector} from '../../shared/store';
import {Chip, AppText, layout, Page, SectionTitle} from '../../shared/ui';
import {MonthGrid} from '../../widgets/month-grid';
import {VoucherList} from '../../widgets/voucher-list';

const COMING_UP = 3;

export function CalendarPage() {
  const {calendar, tabs} = useStrings();
  const dates = useDates();
  const today = useAppSelector(selectToday);
  const byDay = useAppSelector(selectVouchersByDay);
  const unused = useAppSelector(selectUnused);
  // Null follows today, across midnight too.
  const [chosen, setChosen] = useState<Day | null>(null);
  const [month, setMonth] = useState<Day | null>(null);
  const day = chosen ?? today;

  const entries = useMemo(() => {
    const next = unused.filter(voucher => voucher.expiryDate > day).slice(0, COMING_UP);
    return [...(byDay.get(day) ?? []), ...(next.length > 0 ? [calendar.next, ...next] : [])];
  }, [byDay, calendar, day, unused]);

  function markOf(date: Day) {
    const vouchers = byDay.get(date) ?? [];
    return {count: vouchers.length, live: vouchers.some(one => statusOf(one, today) === 'unused')};
  }

  function showToday() {
    setChosen(null);
    setMonth(null);
  }

  const header = (
    <>
      <View style={styles.grid}>
        <MonthGrid
          month={month ?? day}
          onMonthChange={setMonth}
          chosen={day}
          onChoose={setChosen}
          markOf={markOf}
        />
      </View>
      <SectionTitle inset>{dates.format(day, 'heading')}</SectionTitle>
      {!byDay.has(day) && (
        <AppText tone="secondary" style={layout.gutters}>
          {calendar.nothing}
        </AppText>
      )}
    </>
  );
  return (
    <Page title={tabs.Calendar} tools={<Chip label={calendar.today} onPress={showToday} />}>
      <VoucherList view={day} entries={entries} header={header} />
    </Page>
  );
}

// Narrower than the gutter, so that seven days stay 44 px wide on a 320 px screen.
const styles = StyleSheet.create({grid: {paddingHorizontal: 6}});
