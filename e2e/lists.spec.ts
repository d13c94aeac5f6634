import {expect, test, voucher} from './app';

test.use({viewport: {width: 390, height: 844}});

test('a long press selects its row, which stays selected as the finger lifts', async ({app}) => {
  await app.open([voucher(), voucher({name: 'Latte'})]);
  await app.tap('Vouchers', 'tab');
  await app.rows().first().click({delay: 1200});
  await expect(app.control(/^Americano/, 'checkbox')).toBeChecked();
  await expect(app.control('1 selected', 'heading')).toBeVisible();
});

test('"Today" scrolls back to the grid', async ({app, page}) => {
  await app.open([...'ABCDEFGHIJKL'].map(name => voucher({name, expiryDate: '2027-01-07'})));
  await app.tap('Calendar', 'tab');
  await app.rows().first().hover();
  await page.mouse.wheel(0, 600);
  await expect(app.control('Next month')).not.toBeInViewport();
  await app.tap('Today');
  await expect(app.control('Next month')).toBeInViewport();
});

test('at the largest text, each text stops at its own limit and a row keeps its brand', async ({
  app,
}) => {
  await app.open([voucher({brand: '투썸플레이스'})], {textScale: 3});
  await expect(app.text('Dasseo')).toHaveCSS('font-size', '30px');
  const brand = app.rows().getByText('투썸플레이스');
  await expect(brand).toHaveCSS('font-size', '28px');
  expect(await brand.evaluate(text => text.scrollWidth - text.clientWidth)).toBe(0);
  await expect(app.rows()).toContainText('D-10');
  await expect(app.rows()).not.toContainText('Jan 17');
});

test('rows fill the room that a dismissed banner leaves on Home', async ({app}) => {
  await app.open([], {path: '/?samples', hibernates: true});
  await app.tap('Not now');
  await expect(app.control(/소금빵/)).toBeInViewport();
});

test('the notification centre scrolls to its oldest alert', async ({app, page}) => {
  const others = Array.from({length: 80}, (_, place) => voucher({name: `Coffee ${place}`}));
  await app.open([voucher({name: 'Oldest', expiryDate: '2027-01-07'}), ...others]);
  await expect(app.rows().first()).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
  await app.tap('Notifications');
  await app.control(/^Coffee 0,/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.control(/^Oldest/)).toBeInViewport({timeout: 300});
  }).toPass({intervals: [100]});
});
