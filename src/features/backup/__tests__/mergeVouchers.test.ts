import fc from 'fast-check';
import {voucher} from '../../../../test/records';
import {vouchersReducer, vouchersSaved} from '../../../entities/voucher';
import {mergeVouchers} from '../model/mergeVouchers';

const stamp = fc.constantFrom(...[1, 2, 3].map(day => `2026-12-0${day}T00:00:00.000Z`));
const vouchers = fc.uniqueArray(
  fc
    .record({
      id: fc.constantFrom(...'abcdefg'),
      barcodeValue: fc.constantFrom('', '111111', '222222'),
      usedReason: fc.constantFrom(null, 'used'),
      createdAt: stamp,
      updatedAt: stamp,
    })
    .filter(({createdAt, updatedAt}) => createdAt <= updatedAt)
    .map(fields => voucher({...fields, photo: null})),
  {selector: ({id}) => id},
);

test('a merge loses no voucher and no later change, and a second one finds nothing to do', () => {
  const photos = {onPhone: new Set(), names: new Map()};
  fc.assert(
    fc.property(vouchers, vouchers, (onPhone, inBackup) => {
      const {toSave, counts} = mergeVouchers(onPhone, inBackup, photos);
      const {items} = vouchersReducer({items: onPhone}, vouchersSaved([...toSave.values()]));

      expect(items).toHaveLength(onPhone.length + counts.added);
      expect(items.length).toBeGreaterThanOrEqual(inBackup.length);
      onPhone.forEach((here, place) => {
        const {updatedAt, usedAt} = items[place];
        const learntOfUse = here.updatedAt === here.createdAt && !here.usedAt && usedAt !== null;
        expect(items[place] === here || updatedAt > here.updatedAt || learntOfUse).toBe(true);
      });
      expect(mergeVouchers(items, inBackup, photos).counts.unchanged).toBe(inBackup.length);
    }),
    {seed: 1, numRuns: 1000},
  );
});
