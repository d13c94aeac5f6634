import {starting, tour} from './tour';
import {VOUCHERS} from './vouchers';

tour('lists', async ({app, t, visit, see}) => {
  await app.open();
  await see('empty home', t.home.emptyTitle);
  await visit('empty list', t.tabs.Vouchers, 'tab');

  await app.open([], {path: '/?samples=1'});
  await see('home with one urgent', t.home.expiringSoon);
  await app.open(VOUCHERS.slice(1));
  await see('calm home', t.home.nothingSoon);

  await app.open(VOUCHERS, {path: '/?samples=8'});
  await see('home', t.home.expiringSoon);
  await visit('one brand', '달빛제과 2', 'radio');
  await visit('calendar', t.tabs.Calendar, 'tab');
  await visit('another month', t.calendar.nextMonth);
  await visit('list', t.tabs.Vouchers, 'tab');
  await visit('brand order', t.list.sort.expiry);
  await visit('none selected', t.list.select);
  await visit('one selected', /아메리카노/, 'checkbox');
  await app.tap(t.list.selectAll);
  await visit('delete several', t.common.delete);
  await app.tap(t.common.cancel);
  await app.tap(t.list.stopSelecting);
  await app.tap(t.list.sort.brand);
  await visit('used list', starting(t.voucher.status.used), 'tab');
  await visit('expired list', starting(t.voucher.status.expired), 'tab');
  await app.field(t.list.search).fill('아이스');
  await see('no results', t.list.noResults);
});
