import {starting, tour} from './tour';
import {LONG, VOUCHERS} from './vouchers';

tour('form', async ({app, t, visit}) => {
  await app.open(VOUCHERS, {path: '/?samples=4'});
  await app.tap(t.tabs.Vouchers, 'tab');
  await app.control(starting(LONG.name)).first().click();
  await visit('edit', t.detail.edit);
});
