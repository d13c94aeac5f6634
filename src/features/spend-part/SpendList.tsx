import {View} from 'react-native';
import type {Voucher} from '../../entities/voucher';
import {useDates, useStrings} from '../../shared/i18n';
import {wallClock} from '../../shared/lib';
import {selectTimeZone, selectToday, useAppSelector} from '../../shared/store';
import {AppText, Chip, layout, SectionTitle} from '../../shared/ui';

interface Props {
  spends: Voucher['spends'];
  /** Gets the change that takes one spend back, and what to say of it. */
  onUndo(changes: Partial<Voucher>, message: string): void;
}

/** Each spend, newest first. */
export function SpendList({spends, onUndo}: Props) {
  const {common, money, voucher} = useStrings();
  const dates = useDates();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  if (spends.length === 0) return null;
  return (
    <>
      <SectionTitle>{money.spends}</SectionTitle>
      {[...spends].reverse().map(({id, amount, spentAt}) => {
        const date = dates.brief(wallClock(Date.parse(spentAt), timeZone).day, today);
        return (
          <View key={id} style={layout.row}>
            <View style={layout.fill}>
              <AppText kind="strong">{voucher.won(amount)}</AppText>
              <AppText kind="small" tone="secondary">
                {date}
              </AppText>
            </View>
            <Chip
              label={common.undo}
              hint={`${voucher.won(amount)}, ${date}`}
              onPress={() =>
                onUndo({spends: spends.filter(spend => spend.id !== id)}, money.putBack(amount))
              }
            />
          </View>
        );
      })}
    </>
  );
}
