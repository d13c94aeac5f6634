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

test('the recipient gets the words as typed, the card and the footer, but never the memo', async () => {
  const device = await startGift();
  const words = '  생일 축하해 🎂\n100% & more? #1 + you';
  await type('Message', ` \n${words}\n`);
  expect(screen.getByText(/생일/).props.children).toBe(words);
  expect(screen.queryByText(/From my ex/)).toBeNull();
  await tap('Text message');
  expect(device.gifts.openSmsComposer).toHaveBeenCalledWith({
    text: `${words}\n\n${FOOTER}`,
    cardUri: 'file:///gifts/card.jpg',
  });

  await tap('Yes');
  expect(screen.getByText('Gifted Jan 7')).toBeOnTheScreen();
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(device.reminders.pending).toEqual([]);
  await tap('Undo used');
  expect(device.reminders.pending).toHaveLength(5);
});

test('when the composer refuses the card, the text goes alone only if the sender agrees', async () => {
  const device = await startGift();
  device.gifts.openSmsComposer.mockRejectedValue(new Error('No composer'));
  await type('Message', ' \n ');
  await tap('Text message');
  expect(screen.getByText(/couldn't be attached.*No composer/)).toBeOnTheScreen();
  await tap('Cancel');
  expect(device.gifts.openSmsLink).not.toHaveBeenCalled();
  expect(screen.queryByText(QUESTION)).toBeNull();

  await tap('Text message');
  await tap('Send text');
  expect(device.gifts.openSmsLink).toHaveBeenCalledWith(FOOTER);
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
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
  expect(control('Job change', 'radio')).toBeChecked();
});

test('each voucher keeps its draft through a cancelled send and a restart', async () => {
  const device = await startGift(voucher({name: 'Latte'}));
  const before = await storedVouchers(device);
  await type('Message', 'Half a thought');
  await tap('Text message');
  device.gifts.clearSharedCopies.mockClear();
  await tap('No');
  expect(device.gifts.clearSharedCopies).toHaveBeenCalled();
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
  'with KakaoTalk reachable: %s, one %s follows a double tap, and nothing is copied',
  async (reachable, way) => {
    const device = await startGift();
    device.gifts.canOpenKakaoTalk.mockResolvedValue(reachable);
    const button = control('KakaoTalk');
    await happen(() => [1, 2].forEach(() => fireEvent.press(button)));
    expect(device.gifts[way]).toHaveBeenCalledTimes(1);
    expect(device.clipboard.copy).not.toHaveBeenCalled();
  },
);

test.each(['captureCard', 'openKakaoTalk'])(
  'a failure of %s says why in short, and asks nothing',
  async step => {
    const device = await startGift();
    device.gifts[step].mockRejectedValue(new Error('No Activity found\n\tat android.app.Activity'));
    await tap('KakaoTalk');
    expect(screen.getByText(/Nothing was sent.*No Activity found/)).not.toHaveTextContent(
      /android/,
    );
    await restart(device);
    expect(screen.queryByText(QUESTION)).toBeNull();
  },
);

describe('while KakaoTalk is slow to open', () => {
  async function startSlowly() {
    const device = await startGift();
    const kakaoTalk = {};
    device.gifts.openKakaoTalk.mockReturnValue(
      new Promise((open, fail) => Object.assign(kakaoTalk, {open, fail})),
    );
    await tap('KakaoTalk');
    return {device, kakaoTalk};
  }

  test('the screen says so, and a text message can go instead', async () => {
    const {device, kakaoTalk} = await startSlowly();
    expect(screen.getByText('Opening KakaoTalk…')).toBeOnTheScreen();
    await tap('Text message');
    expect(device.gifts.openSmsComposer).toHaveBeenCalledTimes(1);
    await happen(() => kakaoTalk.fail(new Error('Too late')));
    expect(screen.queryByText(/Nothing was sent|Opening/, {hidden: true})).toBeNull();
    await restart(device);
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test("a failed text message doesn't cost it the question", async () => {
    const {device, kakaoTalk} = await startSlowly();
    device.gifts.openSmsComposer.mockRejectedValue(new Error('No composer'));
    await tap('Text message');
    await tap('Cancel');
    await happen(kakaoTalk.open);
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });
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

test('존댓말 rewrites an untouched template, spares own words and is remembered', async () => {
  const device = await launchWith([voucher(), voucher({name: 'Latte'})], {language: 'ko-KR'});
  await tap(/Americano/);
  await tap('선물하기');
  await tap('생일', 'radio');
  await tap('존댓말', 'switch');
  expect(field('메시지')).toHaveDisplayValue(/^생신 진심으로 축하드려요/);
  await type('메시지', '엄마 최고');
  await tap('존댓말', 'switch');
  await tap('존댓말', 'switch');
  expect(field('메시지')).toHaveDisplayValue('엄마 최고');

  await restart(device);
  await tap(/Latte/);
  await tap('선물하기');
  expect(control('존댓말', 'switch')).toBeChecked();
  expect(field('메시지')).toHaveDisplayValue(/보내 드려요/);
});

test("after a change of language, an untouched template follows and isn't the user's words", async () => {
  const device = await startGift();
  expect(screen.queryByText('존댓말')).toBeNull();
  await tap('Birthday', 'radio');
  await tap('Text message');
  device.phone.language = 'ko-KR';
  await restart(device);
  await tap('네');
  await tap('쿠폰', 'tab');
  await tap(/^사용 완료/, 'tab');
  await tap(/^Americano/);
  await tap('선물하기');
  expect(field('메시지')).toHaveDisplayValue(/^생일 축하해/);
  await tap('감사', 'radio');
  expect(screen.queryByText(/쓰던 글을 바꿨어요|전에 보낸 메시지/)).toBeNull();
});

test('a PIN in the memo is pointed out before sending, until the message has it', async () => {
  const device = await launchWith([voucher({memo: 'PIN 390215'})]);
  await openGift();
  expect(screen.getByText(/memo holds a PIN/)).toBeOnTheScreen();
  await tap('Text message');
  expect(device.gifts.openSmsComposer).not.toHaveBeenCalled();
  await tap('Send anyway');
  expect(device.gifts.openSmsComposer.mock.lastCall[0].text).not.toContain('390215');
  await tap('No');

  await type('Message', 'The PIN is 390215');
  expect(screen.queryByText(/memo holds a PIN/)).toBeNull();
  await tap('Text message');
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});
