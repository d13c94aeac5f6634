import {starting, tour} from './tour';
import {LONG, VOUCHERS} from './vouchers';

tour('voucher', async ({app, t, visit}) => {
  await app.open(VOUCHERS, {path: '/?samples=4'});
  await app.tap(t.tabs.Vouchers, 'tab');
  await visit('voucher', starting(LONG.name));
  await visit('delete question', t.common.delete);
  await app.tap(t.common.cancel);
  await app.tap(t.common.back);
  await app.tap(/^아이스/);
  await visit('photo', t.voucher.viewPhoto);
  await app.tap(t.common.back);
  await app.tap(t.common.back);
  await app.tap(starting(t.voucher.status.expired), 'tab');
  await visit('expired voucher', starting(LONG.name));
});
