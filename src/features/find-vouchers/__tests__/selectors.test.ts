import fc from 'fast-check';
import {selectFound} from '..';
import {voucher} from '../../../../test/vouchers';
import {DEFAULT_SETTINGS} from '../../../entities/settings';
import {addDays, wallClock} from '../../../shared/lib';

test('for any instant and zone, each voucher is in exactly one tab, the right one', () => {
  const instants = fc.date({
    min: new Date('2024-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const shapes = fc.array(
    fc.tuple(fc.integer({min: -2, max: 2}), fc.constantFrom(null, 'used', 'gifted')),
  );

  const holds = fc.property(instants, zones, shapes, (now, timeZone, specs) => {
    const items = specs.map(([days, usedReason], index) =>
      voucher({id: `v${index}`, usedReason, expiryDate: addDays(now.toISOString(), days)}),
    );
    const environment = {today: wallClock(now.getTime(), timeZone).day};
    const tabs = selectFound({vouchers: {items}, settings: DEFAULT_SETTINGS, environment}, '');

    const today = now.toLocaleDateString('sv', {timeZone});
    for (const item of items) {
      const unspent = item.expiryDate < today ? 'expired' : 'unused';
      expect(Object.keys(tabs).filter(tab => tabs[tab].includes(item))).toEqual([
        item.usedAt ? 'used' : unspent,
      ]);
    }
  });
  fc.assert(holds, {seed: 2027, numRuns: 300});
});
