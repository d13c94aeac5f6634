import fc from 'fast-check';
import {settle, startHeadless} from '../../../test/headless';
import {dateOf, dayNumber, reminderModel, settingsWith} from '../../../test/reminderModel';
import {deviceWith, voucher} from '../../../test/vouchers';
import {settingsChanged} from '../../entities/settings';
import {changeVoucher, NOT_USED, saveVouchers, vouchersDeleted} from '../../entities/voucher';
import {followReminderTaps} from '../../features/remind';
import {planFor} from '../../features/remind/model/plan';
import {addDays, DAY_MS} from '../../shared/lib';

jest.useFakeTimers();

const ZONES = ['Asia/Seoul', 'America/Los_Angeles'];
const NOON = {'Asia/Seoul': '2027-01-07T12:00+09:00', 'America/Los_Angeles': '2027-01-07T20:00Z'};
const TODAY = dayNumber('2027-01-07');
const DEFAULTS = [7, 3, 1, 0];
const EVERY_CHOICE_OF_TOGGLES = Array.from({length: 32}, (_, bits) =>
  [30, ...DEFAULTS].filter((_, place) => bits & (1 << place)),
);

const randomDays = (count, years, seed) =>
  fc.sample(fc.noBias(fc.integer({min: 1, max: 365 * years})), {seed, numRuns: count});
const everyFewDays = gap => Array.from({length: 400 / gap}, (_, index) => (index + 1) * gap);
const asLines = reminders => reminders.map(({name, left}) => `${name} ${left}`).sort();

async function phoneWith(daysLeft, timeZone) {
  const vouchers = daysLeft.map((days, index) =>
    voucher({name: `v${index}`, brand: '', photo: null, expiryDate: dateOf(TODAY + days)}),
  );
  const device = await deviceWith(vouchers, {timeZone, now: NOON[timeZone]});
  const app = await startHeadless(device);
  async function switchOn(offsets) {
    app.dispatch(settingsChanged(settingsWith(offsets)));
    await settle();
    return reminderModel(vouchers, offsets, timeZone);
  }
  return {device, app, switchOn};
}

test.each([
  ['60 over one year', randomDays(60, 1, 1), ZONES[0]],
  ['60 over five years', randomDays(60, 5, 2), ZONES[1]],
  ['1,000 over one year', randomDays(1000, 1, 3), ZONES[1]],
  ['1,000 over five years', randomDays(1000, 5, 4), ZONES[0]],
  ['one every 7 days', everyFewDays(7), ZONES[0]],
  [
    'a busy fortnight, then one every 8 days',
    [9, 10, 11, 12, 13, 14, ...everyFewDays(8)],
    ZONES[0],
  ],
])(
  'never run again, %s: with any toggles all is true, and the year is announced',
  async (_, daysLeft, timeZone) => {
    const {device, app, switchOn} = await phoneWith(daysLeft, timeZone);
    for (const offsets of EVERY_CHOICE_OF_TOGGLES) {
      const model = await switchOn(offsets);
      const {pending} = device.reminders;
      const announces = ({left}) => String(offsets) === '30' || (left >= 0 && left < 14);
      const told = pending.flatMap(model.read).filter(announces);
      const announced = new Set(told.map(({name}) => name));
      const uncovered = model
        .expected(TODAY)
        .filter(due => announces(due) && !announced.has(due.name));

      expect([offsets, uncovered.filter(({expiry}) => expiry <= TODAY + 365)]).toEqual([
        offsets,
        [],
      ]);
      const sounding = pending.filter(({silent}) => !silent);
      expect(sounding.filter(model.asksToOpen)).toEqual(uncovered.length ? sounding.slice(-1) : []);
    }
    app.stop();
  },
);

test.each([
  [60, 1, DEFAULTS, ZONES[0]],
  [60, 1, [7], ZONES[1]],
  [60, 1, [30], ZONES[0]],
  [60, 5, [30, ...DEFAULTS], ZONES[1]],
  [60, 5, [0], ZONES[0]],
  [1000, 1, [30, ...DEFAULTS], ZONES[1]],
  [1000, 5, [7], ZONES[0]],
])(
  'woken by deliveries alone, %i vouchers over %i years with %j: each reminder fires once, on its day',
  async (count, years, offsets, timeZone) => {
    const {device, app, switchOn} = await phoneWith(randomDays(count, years, 5), timeZone);
    const model = await switchOn(offsets);
    const {phone, reminders} = device;
    const fired = [];
    while (reminders.pending.length > 0) {
      phone.now = reminders.pending[0].fireAt;
      await Promise.all([reminders.deliverDue(), settle()]);
      fired.push(...reminders.delivered.splice(0));
      jest.clearAllMocks();
    }
    app.stop();
    expect(fired.filter(model.asksToOpen)).toEqual([]);
    expect(asLines(fired.flatMap(model.read))).toEqual(asLines(model.expected(TODAY)));
  },
);

test.each([60, 1000])(
  'opened weekly, %i vouchers: each reminder fires once, on its day',
  async count => {
    const {device, app, switchOn} = await phoneWith(randomDays(count, 1, 6), ZONES[1]);
    const model = await switchOn(DEFAULTS);
    app.stop();
    const fired = [];
    for (let week = 0; week < 54; week++) {
      device.phone.setClock(device.phone.now + 7 * DAY_MS);
      fired.push(...device.reminders.delivered.splice(0));
      (await startHeadless(device)).stop();
    }
    expect(asLines(fired.flatMap(model.read))).toEqual(asLines(model.expected(TODAY)));
  },
);

test('each notification opens exactly the vouchers that it counts', async () => {
  const {device, app, switchOn} = await phoneWith(randomDays(60, 1, 7), ZONES[0]);
  const model = await switchOn(DEFAULTS);
  let opened;
  app.dispatch(
    followReminderTaps({openVoucher: id => (opened = [id]), openList: ids => (opened = ids)}),
  );
  expect(device.reminders.pending).toHaveLength(50);
  for (const reminder of device.reminders.pending) {
    device.reminders.tap(reminder);
    expect(new Set(opened)).toEqual(new Set(model.read(reminder).map(({name}) => name)));
  }
  app.stop();
});

test('vouchers over a year away take nothing from nearer ones', async () => {
  const far = Array.from({length: 49}, (_, index) => 1000 + 20 * index);
  const [alone, among] = [
    await phoneWith([20, 20], ZONES[0]),
    await phoneWith([20, 20, ...far], ZONES[0]),
  ];
  expect(alone.device.reminders.pending).toHaveLength(10);
  expect(among.device.reminders.pending.slice(0, 10)).toEqual(alone.device.reminders.pending);
  [alone, among].forEach(({app}) => app.stop());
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

test.each([
  [8, ZONES[0]],
  [8, ZONES[1]],
  [60, ZONES[0]],
  [1000, ZONES[1]],
])(
  'after any sequence of changes to %i vouchers in %s, what is pending is the plan',
  async (count, timeZone) => {
    const nearClockChange = fc.constantFrom('2027-03-09T12:00Z', '2027-11-02T12:00Z');
    const holds = fc.asyncProperty(
      nearClockChange,
      fc.array(step, {minLength: 15}),
      async (start, steps) => {
        const {device, app: first} = await phoneWith(randomDays(count, 1, 3), timeZone);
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
    await fc.assert(holds, {seed: 2027, numRuns: 4, endOnFailure: true});
  },
);
