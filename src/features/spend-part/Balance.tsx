import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {balanceOf, mayRefundRest, type Voucher} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {ActionButton, AppText, layout, ProgressBar} from '../../shared/ui';
import {SpendDialog} from './SpendDialog';

interface Props {
  voucher: Voucher;
  /** Called once a spend is stored, with the voucher as it was, what changed and what to say. */
  onSpent(voucher: Voucher, changes: Partial<Voucher>, message: string): void;
}

/** What is left on a money voucher, and the way to spend some of it. */
export function Balance({voucher, onSpent}: Props) {
  const strings = useStrings();
  const {money} = strings;
  const [spending, setSpending] = useState(false);
  const balance = balanceOf(voucher);
  if (voucher.amount === null || balance === null) return null;
  // Used, given or refunded whole, it no longer has what its spends would leave.
  const isGone = voucher.usedAt !== null && balance > 0;
  // A notification's "Mark used" can come while the dialog is open.
  if (isGone && spending) setSpending(false);
  if (isGone) return null;
  return (
    <View style={[layout.stack, styles.balance]}>
      <View style={[layout.wrap, styles.apart]}>
        <View>
          <AppText kind="heading">{strings.voucher.left(balance)}</AppText>
          <AppText kind="small" tone="secondary">
            {money.outOf(voucher.amount)}
          </AppText>
        </View>
        {!voucher.usedAt && (
          <View style={styles.button}>
            <ActionButton label={money.usePart} onPress={() => setSpending(true)} />
          </View>
        )}
      </View>
      <ProgressBar label={money.balance} fraction={balance / voucher.amount} />
      {mayRefundRest(voucher) && <AppText kind="small">{money.mayRefundRest}</AppText>}
      {spending && (
        <SpendDialog
          voucher={voucher}
          balance={balance}
          onSpent={(changes, won) => onSpent(voucher, changes, money.spent(won, balance - won))}
          onClose={() => setSpending(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  balance: {paddingTop: 8},
  apart: {justifyContent: 'space-between'},
  button: {flexDirection: 'row', flexGrow: 1, minWidth: 112, maxWidth: 168},
});
