import {voucher} from '../app';
import {starting, tour} from './tour';
import {LONG, VOUCHERS} from './vouchers';

tour('gift', async ({app, t, inspect, visit, see}) => {
  await app.open(VOUCHERS);
  await app.tap(t.tabs.Vouchers, 'tab');
  await app.control(starting(LONG.name)).first().click();
  await visit('gift', t.gift.title);
  await app.field(t.gift.message).fill('축하해 '.repeat(80));
  await inspect('gift too long');
  await visit('gift replaced', t.gift.templateNames.thanks, 'radio');
  await app.control(t.detail.barcode, 'img').scrollIntoViewIfNeeded();
  await inspect('card with the longest name');
  await app.tap(t.gift.channels.kakaoTalk);
  await see('sent question', t.gift.question);
  await visit('gifted voucher', t.gift.yes);
  await app.tap(t.gift.title);
  await visit('gift warning', t.gift.channels.sms);
});

tour('gift cards', async ({app, t, inspect}) => {
  await app.open([], {path: '/?samples=3'});
  await app.tap(starting('케이크'));
  await app.tap(t.gift.title);
  await inspect('with a photo');
  for (const [template, name] of Object.entries(t.gift.templateNames)) {
    await app.tap(name, 'radio');
    await app.control(t.gift.preview, 'heading').evaluate(title => title.scrollIntoView());
    await inspect(template);
  }
});

tour('gift hitches', async ({app, t, visit, see}) => {
  await app.open([voucher({photo: null, memo: 'PIN 390215'})], {
    slowKakaoTalk: true,
    smsTakesImages: false,
  });
  await app.tap(starting('Americano'));
  await visit('PIN notice', t.gift.title);
  await visit('PIN warning', t.gift.channels.sms);
  await app.tap(t.gift.sendAnyway);
  await see('without the card', t.gift.withoutCard);
  await app.tap(t.common.cancel);
  await app.tap(t.gift.channels.kakaoTalk);
  await visit('slow messenger', t.gift.sendAnyway);
});
