import {starting, tour} from './tour';
import {VOUCHERS} from './vouchers';

tour('lists', async ({app, t, visit, see}) => {
  await app.open();
  await visit('empty list', t.tabs.Vouchers, 'tab');

  await app.open(VOUCHERS, {path: '/?samples=4'});
  await see('home', t.home.expiringSoon);
  await visit('calendar', t.tabs.Calendar, 'tab');
  await visit('list', t.tabs.Vouchers, 'tab');
  await visit('used list', starting(t.voucher.status.used), 'tab');
  await visit('expired list', starting(t.voucher.status.expired), 'tab');
  await app.field(t.list.search).fill('아이스');
  await see('no results', t.list.noResults);
});
