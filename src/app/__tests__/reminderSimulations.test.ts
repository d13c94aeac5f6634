import fc from 'fast-check';
import {settle, startHeadless} from '../../../test/headless';
import {deviceWith, voucher} from '../../../test/vouchers';
import {settingsChanged} from '../../entities/settings';
import {changeVoucher, NOT_USED, saveVouchers, vouchersDeleted} from '../../entities/voucher';
import {planFor} from '../../features/remind/model/applyPlan';
import {addDays, DAY_MS, daysBetween} from '../../shared/lib';

jest.useFakeTimers();

const ZONES = ['Asia/Seoul', 'America/Los_Angeles'];
const CASES = ZONES.flatMap(zone =>
  [60, 1000].flatMap(count => [1, 2].map(seed => [count, zone, seed])),
);
const local = (instant, timeZone) =>
  new Date(instant).toLocaleString('sv', {timeZone}).slice(0, 16);

async function yearOfVouchers(count, timeZone, seed) {
  const vouchers = fc
    .sample(fc.noBias(fc.integer({min: 1, max: 365})), {seed, numRuns: count})
    .map((days, index) => voucher({name: `v${index}`, expiryDate: addDays('2027-01-07', days)}));
  const device = await deviceWith(vouchers, {timeZone});
  return {vouchers, device, app: await startHeadless(device)};
}

describe.each(CASES)('%i vouchers in %s, seed %i', (count, timeZone, seed) => {
  test.each([
    ['every toggle', {}, [7, 3, 1, 0]],
    ['only the expiry day', {remind7: false, remind3: false, remind1: false}, [0]],
  ])(
    'never opened again, with %s: each is announced in its last 14 days',
    async (_, settings, offsets) => {
      const {vouchers, device, app} = await yearOfVouchers(count, timeZone, seed);
      app.dispatch(settingsChanged(settings));
      await settle();
      app.stop();

      // Judged by what a notification says, as its reader would.
      const announced = new Set();
      for (const {fireAt, title, voucherId, silent} of device.reminders.pending) {
        if (silent) continue;
        const day = local(fireAt, timeZone).slice(0, 10);
        const [, claimed, by] = /^(\d+) vouchers expire by (\d+) /.exec(title) ?? [];
        const reach = [...Array(14).keys()].find(
          ahead => Number(addDays(day, ahead).slice(8)) === Number(by),
        );
        const covered = vouchers.filter(({id, expiryDate}) => {
          const left = daysBetween(day, expiryDate);
          if (voucherId) return id === voucherId && left >= 0 && left < 14;
          return claimed ? left >= 3 && left <= reach : offsets.includes(left);
        });
        if (claimed) expect(covered).toHaveLength(Number(claimed));
        covered.forEach(({id}) => announced.add(id));
      }
      expect(announced.size).toBe(count);
    },
  );

  test('opened weekly: every reminder fires, on its day', async () => {
    const {vouchers, device, app} = await yearOfVouchers(count, timeZone, seed);
    app.stop();
    const start = local(device.phone.now, timeZone);
    for (let week = 0; week < 54; week++) {
      device.phone.setClock(device.phone.now + 7 * DAY_MS);
      (await startHeadless(device)).stop();
    }

    const tally = entries =>
      entries.reduce((sums, [when, add]) => sums.set(when, (sums.get(when) ?? 0) + add), new Map());
    const wanted = vouchers.flatMap(({expiryDate}) => [
      ...[7, 3, 1, 0].map(days => `${addDays(expiryDate, -days)} 09:00`),
      `${addDays(expiryDate, 1)} 00:05`,
    ]);
    const fired = device.reminders.delivered
      .filter(({id}) => !id.startsWith('ahead'))
      .map(({fireAt, body}) => [
        local(fireAt, timeZone),
        1 + Number(/(\d+) more/.exec(body)?.[1] ?? 0),
      ]);
    expect(tally(fired)).toEqual(tally(wanted.filter(when => when > start).map(when => [when, 1])));
  });
});

const inAnyOrder = reminders => reminders.map(reminder => JSON.stringify(reminder)).sort();

const step = fc.record({
  kind: fc.constantFrom('add', 'edit', 'use', 'undo', 'delete', 'settings', 'jump', 'restart'),
  which: fc.nat(),
  days: fc.integer({min: -5, max: 40}),
  minutes: fc.integer({min: -3000, max: 15_000}),
  settings: fc.record(
    {
      remind7: fc.boolean(),
      remind3: fc.boolean(),
      remind1: fc.boolean(),
      remindToday: fc.boolean(),
      remindTime: fc.constantFrom('00:05', '01:30', '02:30', '09:00', '23:59'),
    },
    {requiredKeys: []},
  ),
});

test.each(ZONES.flatMap(zone => [8, 60, 1000].map(count => [count, zone])))(
  'after any sequence of changes to %i vouchers in %s, what is pending is the plan',
  async (count, timeZone) => {
    const nearClockChange = fc.constantFrom('2027-03-09T12:00Z', '2027-11-02T12:00Z');
    const holds = fc.asyncProperty(
      nearClockChange,
      fc.array(step, {minLength: 15}),
      async (start, steps) => {
        const {device, app: first} = await yearOfVouchers(count, timeZone, 3);
        let app = first;
        device.phone.setClock(start);
        for (const {kind, which, days, minutes, settings} of steps) {
          const {vouchers, environment} = app.getState();
          const id = vouchers.items[which % vouchers.items.length]?.id;
          const expiryDate = addDays(environment.today, days);
          const {name, brand, barcodeValue, barcodeFormat, memo} = voucher();
          const doing = {
            add: () =>
              app.dispatch(
                saveVouchers({add: [{name, brand, barcodeValue, barcodeFormat, memo, expiryDate}]}),
              ),
            edit: () => app.dispatch(changeVoucher(id, {expiryDate})),
            use: () =>
              app.dispatch(
                changeVoucher(id, {usedAt: new Date(0).toISOString(), usedReason: 'used'}),
              ),
            undo: () => app.dispatch(changeVoucher(id, NOT_USED)),
            delete: () => app.dispatch(vouchersDeleted([voucher({id})])),
            settings: () => app.dispatch(settingsChanged(settings)),
            jump: () => device.phone.setClock(device.phone.now + minutes * 60_000),
            restart: async () => (app.stop(), (app = await startHeadless(device))),
          }[kind]();
          await (kind === 'restart' ? doing : settle());
          expect(inAnyOrder(device.reminders.pending)).toEqual(
            inAnyOrder(planFor(app.getState(), device.phone.now)),
          );
        }
        app.stop();
      },
    );
    await fc.assert(holds, {seed: 2027, numRuns: 8, endOnFailure: true});
  },
);
