import fc from 'fast-check';
import {settle, startHeadless} from '../../../test/headless';
import {deviceWith, storedVouchers, voucher} from '../../../test/vouchers';
import {balanceOf, changeVoucher, NOT_USED, selectVouchers, statusOf} from '../../entities/voucher';

jest.useFakeTimers();

const TODAY = '2027-01-07';
const NOW = '2027-01-07T03:00:00.000Z';

/** A holder's own notes: the sums, and whether they marked the voucher used themselves. */
const leftIn = ({amount, spends}) =>
  Math.max(
    0,
    spends.reduce((left, won) => left - won, amount),
  );

/** Each step updates the notes, and returns the change that the screen offers for it, if any. */
const STEPS = {
  spend(notes, {spends}, size) {
    if (notes.marked || leftIn(notes) === 0) return;
    const amount = Math.min(size * 1000, leftIn(notes));
    notes.spends.push(amount);
    return {spends: [...spends, {id: String(spends.length), amount, spentAt: NOW}]};
  },
  undoSpend(notes, {spends}, size) {
    const index = size % spends.length;
    notes.spends.splice(index, 1);
    return {spends: spends.filter((_, other) => other !== index)};
  },
  editAmount: (notes, _, size) => ({amount: (notes.amount = size * 1000)}),
  editDate: (notes, _, size) => ({expiryDate: (notes.expiryDate = `2027-01-0${size}`)}),
  markUsed(notes, {usedAt}) {
    if (usedAt) return;
    notes.marked = true;
    return {usedAt: NOW, usedReason: 'used'};
  },
  undoUsed(notes) {
    notes.marked = false;
    while (leftIn(notes) === 0) notes.spends.pop();
    return NOT_USED;
  },
};

const step = fc.tuple(
  fc.constantFrom('spend', ...Object.keys(STEPS)),
  fc.integer({min: 1, max: 9}),
);

test('the balance and the tab hold through any spends, edits and undos', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 25, size: 'max'}), async steps => {
      const notes = {amount: 9000, expiryDate: '2027-01-09', spends: [], marked: false};
      const device = await deviceWith([voucher({amount: 9000, expiryDate: notes.expiryDate})]);
      const app = await startHeadless(device);
      const current = () => selectVouchers(app.getState())[0];

      for (const [name, size] of steps) {
        const change = STEPS[name](notes, current(), size);
        if (change) app.dispatch(changeVoucher(current().id, change));
        await settle();
        // Once it is empty, that alone is what keeps it under Used.
        if (leftIn(notes) === 0) notes.marked = false;
        const tabByDate = notes.expiryDate < TODAY ? 'expired' : 'unused';
        expect(balanceOf(current())).toBe(leftIn(notes));
        expect(statusOf(current(), TODAY)).toBe(
          notes.marked || !leftIn(notes) ? 'used' : tabByDate,
        );
      }
      expect(await storedVouchers(device)).toEqual([current()]);
      app.stop();
    }),
    {seed: 16, numRuns: 60},
  ));
