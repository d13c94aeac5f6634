import {expect, test, voucher} from './app';

test.use({viewport: {width: 390, height: 844}});
test.beforeEach(({page}) => page.clock.install());

const many = Array.from({length: 12}, (_, index) => voucher({name: `Voucher ${index}`}));

/** Two taps on one spot, 150 ms apart by the page's own clock, however busy the machine is. */
async function doubleTap(page, control, across = 0.5) {
  await control.click({trial: true});
  const {x, y, width, height} = await control.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.mouse.click(x + width * across, y + height / 2);
  for (let frames = 0; frames < 3; frames++) {
    await page.clock.runFor(50);
    // Storage answers in real time.
    await page.waitForTimeout(150);
  }
  await page.mouse.click(x + width * across + 3, y + height / 2 - 3);
  await page.clock.runFor(500);
  await page.clock.resume();
}

async function openList(app) {
  await app.open(many);
  await app.tap('Vouchers', 'tab');
}

test('on a swiped row\'s "Mark used", or on Undo, it opens no voucher', async ({app, page}) => {
  await openList(app);
  await app.swipe(app.rows().first());
  await doubleTap(page, app.control('Mark used'));
  await expect(app.control('Used 1', 'tab')).toBeVisible();
  await doubleTap(page, app.control('Undo'));
  await expect(app.control('Used 0', 'tab')).toBeVisible();
});

test('on the Delete confirmation, it opens no voucher', async ({app, page}) => {
  await openList(app);
  await app.rows().first().click();
  await app.tap('Delete');
  await doubleTap(page, page.getByRole('dialog').getByRole('button', {name: 'Delete'}));
  await expect(app.control('Unused 11', 'tab')).toBeVisible();
});

test("on an alert's Delete, it opens no voucher", async ({app, page}) => {
  await openList(app);
  await app.tap('Home', 'tab');
  await page.clock.setSystemTime(Date.now() + 4 * 86_400_000);
  await expect(app.control('Notifications')).toHaveText(/\d/);
  await app.tap('Notifications');
  await app.swipe(app.control(/Unread$/).first());
  await doubleTap(page, app.control('Delete'));
  await expect(app.control('Mark all read')).toBeVisible();
});

test('on Save, it opens no other tab', async ({app, page}) => {
  await openList(app);
  await app.tap('Add voucher');
  await app.tap('Enter manually');
  await app.field('Name').fill('Haircut');
  await app.field('Expiry date').fill('2027-05-01');
  await doubleTap(page, app.control('Save'), 0.65);
  await expect(app.control('Unused 13', 'tab')).toBeVisible();
});

test('on what opens a date picker, it picks no day', async ({app, page}) => {
  await app.open([voucher()]);
  await app.rows().click();
  await app.tap('Edit');
  await doubleTap(page, app.control('Pick a date'));
  await app.tap('Cancel');
  await expect(app.field('Expiry date')).toHaveValue('2027-01-17');
});

test('on "Extended" or "Another date", it stores no date', async ({app, page}) => {
  await app.open([voucher()]);
  await app.rows().click();
  await doubleTap(page, app.control('Extended'));
  await doubleTap(page, app.control('Another date'));
  await expect(app.control('Next month')).toBeVisible();
  await app.tap('Cancel');
  await expect(app.text('until Sun, Jan 17, 2027')).toBeVisible();
});

test('it presses neither the next screen, the next dialog nor a changed button', async ({
  app,
  page,
}) => {
  await app.open([voucher()]);
  await app.rows().click();
  await doubleTap(page, app.control('Mark used'));
  await expect(app.control('Undo used')).toBeVisible();
  await doubleTap(page, app.control('Send as gift'));
  await app.tap('Text message');
  await doubleTap(page, app.control('Send anyway'));
  await app.tap('No');
  await expect(app.field('Message')).toBeVisible();
});

test('on a month arrow, both taps count', async ({app, page}) => {
  await app.open([]);
  await app.tap('Calendar', 'tab');
  await doubleTap(page, app.control('Next month'));
  await expect(app.text('March 2027')).toBeVisible();
});
