import {expect} from '../app';
import {starting, tour} from './tour';
import {LONG, VOUCHERS} from './vouchers';

tour('reminders', async ({app, page, t, inspect, visit, see}) => {
  await app.open();
  await visit('no alerts', t.alerts.title);
  await app.tap(t.common.back);
  await app.tap(t.tabs.Settings, 'tab');
  await visit('time picker', starting(t.reminderSettings.time));

  await app.open(VOUCHERS, {path: '/?samples=4', hibernates: true});
  await see('home', t.home.expiringSoon);
  await page.clock.setSystemTime(Date.now() + 2 * 86_400_000);
  await expect(app.control(t.alerts.title)).toHaveText(/\d/);
  await inspect('home with alerts');
  await app.tap(t.alerts.title);
  await app.swipe(app.control(starting(LONG.name)).first());
  await inspect('alerts');
});
