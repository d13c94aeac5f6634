import {expect, test, voucher} from './app';

test('"Mark used" on a notification uses its voucher, and clears its other notifications', async ({
  app,
}) => {
  await app.open([voucher(), voucher({name: 'Latte'})]);
  await expect(app.pending).toHaveCount(10);
  await app.panel.getByText('+1 week').click();
  const delivered = app.panel
    .getByRole('list', {name: 'Delivered notifications'})
    .getByRole('listitem');
  await expect(delivered).toHaveCount(4);

  await delivered
    .filter({hasText: 'Americano'})
    .first()
    .getByRole('button', {name: 'Mark used'})
    .click();
  await expect(delivered).toHaveText([
    '2027-01-14 09:00 Cafe B Latte: Expires in 3 days Mark used',
    '2027-01-10 09:00 Cafe B Latte: Expires in 7 days Mark used',
  ]);
  await expect(app.pending).toHaveCount(3);
  await expect(app.rows()).toHaveText([/Latte/]);
});
