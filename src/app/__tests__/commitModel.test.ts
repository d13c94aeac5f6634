import fc from 'fast-check';
import {startHeadless} from '../../../test/headless';
import {deviceWith, storedData, voucher} from '../../../test/vouchers';
import {messageSent} from '../../entities/gift';
import {vouchersDeleted, vouchersSaved} from '../../entities/voucher';
import {commit} from '../../shared/store';

jest.useFakeTimers();

const IDS = ['a', 'b', 'c'];
const codeOf = id => `CODE-OF-${id}`;

const step = fc.oneof(
  {weight: 4, arbitrary: fc.record({save: fc.subarray(IDS), remove: fc.subarray(IDS)})},
  {weight: 4, arbitrary: fc.record({wait: fc.integer({min: 1, max: 160})})},
  {weight: 2, arbitrary: fc.record({full: fc.boolean()})},
  {weight: 1, arbitrary: fc.constant({kill: true})},
);

/** Each commit writes its number into two parts, so that half of one would show. */
const viewOf = ({vouchers, gifts}) => ({
  memos: Object.fromEntries(
    vouchers.items.filter(({id}) => IDS.includes(id)).map(({id, memo}) => [id, memo]),
  ),
  mark: gifts.sentMessages[0],
});

/** A process whose writes take 10 ms each, and never land once it is killed. */
async function startProcess(device) {
  let dead = false;
  const slow =
    write =>
    async (...args) => {
      await new Promise(resolve => setTimeout(() => dead || resolve(), 10));
      return write(...args);
    };
  const {storage} = device;
  const app = await startHeadless({
    ...device,
    storage: {...storage, set: slow(storage.set), remove: slow(storage.remove)},
  });
  return {...app, kill: () => ((dead = true), app.stop())};
}

// The model: the state is every commit that was not refused, in order. A kill may lose the newest
// of those that were still waiting, and no other.
const replay = commits =>
  commits.reduce(
    ({memos}, {save, remove, mark}) => {
      const entries = [...Object.entries(memos), ...save.map(id => [id, mark])];
      return {memos: Object.fromEntries(entries.filter(([id]) => !remove.includes(id))), mark};
    },
    {memos: {}, mark: undefined},
  );

async function play(others, steps) {
  const device = await deviceWith(others);
  let app = await startProcess(device);
  let commits = [];
  const cutShort = [];

  for (const [index, {save, remove, wait, full, kill}] of steps.entries()) {
    if (save) {
      const made = {save, remove, mark: `#${index}`, stored: false};
      const records = ids =>
        ids.map(id => voucher({id, memo: made.mark, barcodeValue: codeOf(id)}));
      commits.push(made);
      app
        .dispatch(
          commit(
            vouchersSaved(records(save)),
            vouchersDeleted(records(remove)),
            messageSent(made.mark),
          ),
        )
        .then(
          () => (made.stored = true),
          () => (commits = commits.filter(other => other !== made)),
        );
    }
    device.phone.disk.full = full ?? device.phone.disk.full;
    await jest.advanceTimersByTimeAsync(wait ?? 0);
    if (kill) {
      app.kill();
      app = await startProcess(device);
      const kept = commits.findIndex(({mark}) => mark === viewOf(app.getState()).mark) + 1;
      cutShort.push(...commits.splice(kept));
      expect(cutShort.filter(({stored}) => stored)).toEqual([]);
      commits.forEach(made => (made.stored = true));
      expect(app.getState().storage.repairs).toBeNull();
    }
    expect(viewOf(app.getState())).toEqual(replay(commits));
  }

  await jest.advanceTimersByTimeAsync(2000);
  expect(commits.filter(({stored}) => !stored)).toEqual([]);
  app.kill();
  device.phone.disk.full = false;
  (await startProcess(device)).kill();
  const expected = replay(commits);
  expect(viewOf(await storedData(device))).toEqual(expected);
  expect((await storedData(device)).vouchers.items.slice(0, others.length)).toEqual(others);
  const rows = [...device.phone.disk.rows.values()].join();
  const gone = IDS.filter(
    id => !expected.memos[id] && !cutShort.some(({save}) => save.includes(id)),
  );
  expect(gone.filter(id => rows.includes(codeOf(id)))).toEqual([]);
}

test.each([
  [0, 150],
  [200, 60],
])(
  'beside %i other vouchers, overlapping commits, failed writes and kills match the model',
  async (count, numRuns) => {
    const others = Array.from({length: count}, (_, place) => voucher({id: `other-${place}`}));
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await fc.assert(
      fc.asyncProperty(fc.array(step, {minLength: 10, maxLength: 40}), steps =>
        play(others, steps),
      ),
      {
        seed: 12,
        numRuns,
      },
    );
  },
);
