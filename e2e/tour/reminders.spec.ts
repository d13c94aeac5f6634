import {expect, voucher} from '../app';
import {starting, tour} from './tour';
import {LONG, VOUCHERS} from './vouchers';

tour('reminders', async ({app, page, t, inspect, visit, see}) => {
  async function pressInPanel(name, role = 'button') {
    const phoneSize = page.viewportSize();
    await page.setViewportSize({width: 1100, height: 880});
    await app.panel.getByRole(role, {name}).click();
    await page.setViewportSize(phoneSize);
  }

  await app.open();
  await visit('no alerts', t.alerts.title);
  await app.tap(t.common.back);
  await app.tap(t.tabs.Settings, 'tab');
  await visit('time picker', starting(t.reminderSettings.time));

  await app.open(VOUCHERS, {path: '/?samples=4', hibernates: true});
  await see('home', t.home.expiringSoon);
  await pressInPanel('+1 day');
  await pressInPanel('+1 day');
  await expect(app.control(t.alerts.title)).toHaveText(/\d/);
  await inspect('home with alerts');
  await app.tap(t.alerts.title);
  await app.swipe(app.control(starting(LONG.name)).first());
  await inspect('alerts');

  // Enough to share notifications.
  const crowd = Array.from({length: 12}, (_, index) =>
    voucher({id: `v${index}`, expiryDate: index < 3 ? '2027-01-15' : '2027-06-01'}),
  );
  await app.open(crowd);
  await pressInPanel('To next reminder');
  await pressInPanel(t.reminders.andMore(2));
  await see('shared notification', t.dueVouchers.count(3));
  await visit('reminders left', starting(crowd[0].name));
  await app.tap(t.common.back);
  await app.tap(t.common.back);

  await pressInPanel('Refuses to schedule', 'checkbox');
  await app.tap(t.tabs.Settings, 'tab');
  await app.tap(t.reminderSettings.daysBefore(30), 'switch');
  await see('scheduling fails', t.reminders.failingHint);
});
