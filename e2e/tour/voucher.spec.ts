import {voucher} from '../app';
import {starting, tour} from './tour';
import {LONG, VOUCHERS} from './vouchers';

tour('voucher', async ({app, t, visit}) => {
  await app.open(VOUCHERS, {path: '/?samples=4'});
  await app.tap(t.tabs.Vouchers, 'tab');
  await visit('longest voucher', starting(LONG.name));
  await visit('delete question', t.common.delete);
  await app.tap(t.common.cancel);
  await visit('turned bars', t.detail.next);
  await app.tap(t.common.back);
  await visit('voucher', /^아이스/);
  await visit('photo', t.voucher.viewPhoto);
  await app.tap(t.common.back);
  await app.tap(t.common.back);
  await app.tap(starting(t.voucher.status.expired), 'tab');
  await visit('expired voucher', starting(LONG.name));
  await visit('extended', t.usage.extended);
  await visit('another date', t.usage.anotherDate);
});

const GIFT_CARD = voucher({
  name: '기프트카드 3만원권',
  brand: '꼬꼬마을',
  amount: 30_000,
  expiryDate: '2027-09-30',
  photo: {
    name: 'sample-0.jpg',
    aspect: 720 / 1400,
    crop: {left: 0.05, top: 0.5, width: 0.9, height: 0.42},
    fingerprint: null,
  },
});

tour('money voucher', async ({app, t, visit}) => {
  await app.open([GIFT_CARD], {path: '/?samples=1'});
  await app.tap(t.tabs.Vouchers, 'tab');
  await app.tap(starting(GIFT_CARD.name));
  await app.tap(t.money.usePart);
  await app.field(t.money.amountSpent).fill('22.700');
  await visit('amount problem', t.common.save);
  await app.field(t.money.amountSpent).fill('22,700');
  await visit('part spent', t.common.save);
  await visit('more', t.detail.more);
  await app.tap(t.common.close);
  await visit('used, with a next', t.usage.markUsed);
});
