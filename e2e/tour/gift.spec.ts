import {starting, tour} from './tour';
import {LONG, VOUCHERS} from './vouchers';

tour('gift', async ({app, t, inspect, visit}) => {
  await app.open(VOUCHERS, {path: '/?samples=4'});
  await app.tap(t.tabs.Vouchers, 'tab');
  await app.control(starting(LONG.name)).first().click();
  await visit('gift', t.gift.title);
  await app.field(t.gift.message).fill('축하해 '.repeat(80));
  await inspect('gift too long');
  await visit('gift replaced', t.gift.templateNames.thanks, 'radio');
  await visit('sent question', t.gift.channels.kakaoTalk);
  await visit('gifted voucher', t.gift.yes);
  await app.tap(t.gift.title);
  await visit('gift warning', t.gift.channels.sms);
});
