import {fireEvent, screen} from '@testing-library/react-native';
import {control, field, happen, launchWith, restart, tap, type} from '../../../test/app';
import {storedVouchers, voucher} from '../../../test/vouchers';
import {PALETTES} from '../../shared/theme';

const FOOTER = 'Cafe B Americano\nNo. 900012345678\nValid until Jan 17, 2027';
const QUESTION = 'Did you send it?';

const openGift = async (name = /Americano/) => {
  await tap(name);
  await tap('Send as gift');
};

async function startGift(...others) {
  const device = await launchWith([voucher({memo: 'From my ex'}), ...others]);
  await openGift();
  return device;
}

test('the recipient gets the words as typed, the photo and the footer, but never the memo', async () => {
  const device = await startGift();
  const words = '생일 축하해 🎂\n100% & more? #1 + you';
  await type('Message', words);
  expect(screen.getByText(FOOTER)).toBeOnTheScreen();
  await tap('Text message');
  expect(device.gifts.openSmsComposer).toHaveBeenCalledWith({
    text: `${words}\n\n${FOOTER}`,
    photoName: 'Americano.jpg',
  });

  await tap('Yes');
  expect(screen.getByText('Gifted Jan 7')).toBeOnTheScreen();
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(device.reminders.pending).toEqual([]);
  await tap('Undo used');
  expect(device.reminders.pending).toHaveLength(5);
});

test('an empty message sends the footer alone, by link when the composer fails', async () => {
  const device = await startGift();
  device.gifts.openSmsComposer.mockRejectedValue(new Error('No composer'));
  await type('Message', '');
  await tap('Text message');
  expect(device.gifts.openSmsLink).toHaveBeenCalledWith(FOOTER);
});

test('the counter counts as a person does, and past 300 sending waits with nothing cut', async () => {
  await startGift();
  await type('Message', `👨‍👩‍👧‍👦${'한'.normalize('NFD')}${'가'.repeat(298)}`);
  expect(screen.getByText('300/300')).toBeOnTheScreen();
  expect(control('KakaoTalk')).toBeEnabled();

  await type('Message', '가'.repeat(302));
  expect(field('Message')).toHaveDisplayValue('가'.repeat(302));
  expect(screen.getByText('302/300')).toHaveStyle({color: PALETTES.light.danger});
  expect(screen.getByText('2 characters too many')).toBeOnTheScreen();
  expect(control('KakaoTalk')).toBeDisabled();
  expect(control('Text message')).toBeDisabled();
});

test('own words come back after any number of templates, and Undo loses none either', async () => {
  await startGift();
  await tap('Thanks', 'radio');
  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  await type('Message', 'First words');
  await tap('Birthday', 'radio');
  await tap('Job change', 'radio');
  await type('Message', 'Second words');
  await tap('Undo');
  expect(field('Message')).toHaveDisplayValue('First words');
  await tap('Undo');
  expect(field('Message')).toHaveDisplayValue('Second words');
});

test('each voucher keeps its draft through a cancelled send and a restart', async () => {
  const device = await startGift(voucher({name: 'Latte'}));
  const before = await storedVouchers(device);
  await type('Message', 'Half a thought');
  await tap('Text message');
  await tap('No');
  expect(await storedVouchers(device)).toEqual(before);

  await restart(device);
  await openGift(/Latte/);
  expect(field('Message')).toHaveDisplayValue(/thought of you/);
  await restart(device);
  await openGift();
  expect(field('Message')).toHaveDisplayValue('Half a thought');
});

test('a message sent before is reused in one tap', async () => {
  await startGift(voucher({name: 'Latte'}));
  await type('Message', 'Happy new year');
  await tap('Text message');
  await tap('Yes');
  await tap('Back');
  await openGift(/Latte/);
  await tap('Happy new year');
  expect(field('Message')).toHaveDisplayValue('Happy new year');
});

test.each([
  [true, 'openKakaoTalk'],
  [false, 'openShareSheet'],
])(
  'with KakaoTalk reachable: %s, one %s follows a double tap, and the text is copied',
  async (reachable, way) => {
    const device = await startGift();
    device.gifts.canOpenKakaoTalk.mockResolvedValue(reachable);
    const button = control('KakaoTalk');
    await happen(() => [1, 2].forEach(() => fireEvent.press(button)));
    expect(device.gifts[way]).toHaveBeenCalledTimes(1);
    expect(device.clipboard.copy).toHaveBeenCalledWith(device.gifts[way].mock.lastCall[0].text);
  },
);

test('a failure to open says why, and asks nothing', async () => {
  const device = await startGift();
  device.gifts.openKakaoTalk.mockRejectedValue(new Error('No Activity found'));
  await tap('KakaoTalk');
  expect(screen.getByText(/Nothing was sent.*No Activity found/)).toBeOnTheScreen();
  await restart(device);
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test.each([
  ['comes back', device => happen(device.phone.comeBack)],
  ['was killed', restart],
])(
  'the question is asked once when the app %s, though the library never reported',
  async (_, back) => {
    const device = await startGift();
    device.gifts.openSmsComposer.mockReturnValue(new Promise(() => {}));
    device.gifts.clearSharedCopies.mockClear();
    await tap('Text message');
    expect(screen.queryByText(QUESTION)).toBeNull();

    await back(device);
    expect(device.gifts.clearSharedCopies).not.toHaveBeenCalled();
    await tap('Yes');
    await back(device);
    expect(screen.queryByText(QUESTION)).toBeNull();
    expect((await storedVouchers(device))[0].usedReason).toBe('gifted');
    expect(device.gifts.clearSharedCopies).toHaveBeenCalled();
  },
);

test.each([
  ['Used 1', {usedReason: 'used'}, /marked used/],
  ['Expired 1', {expiryDate: '2027-01-01'}, /has expired/],
])('gifting from %s warns first', async (tab, fields, warning) => {
  const device = await launchWith([voucher(fields)]);
  await tap('Vouchers', 'tab');
  await tap(tab, 'tab');
  await openGift();
  await tap('Text message');
  expect(screen.getByText(warning)).toBeOnTheScreen();
  expect(device.gifts.openSmsComposer).not.toHaveBeenCalled();
  await tap('Send anyway');
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('in Korean, the template and the footer are Korean', async () => {
  const device = await launchWith([voucher()], {language: 'ko-KR'});
  await tap(/Americano/);
  await tap('선물하기');
  await tap('이직', 'radio');
  await tap('문자');
  expect(device.gifts.openSmsComposer.mock.lastCall[0].text).toMatch(
    /^이직 축하해!.*쿠폰 번호 900012345678\n유효기간 2027년 1월 17일까지$/s,
  );
});
