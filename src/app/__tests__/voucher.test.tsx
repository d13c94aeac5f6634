import {fireEvent, screen} from '@testing-library/react-native';
import {control, field, happen, launchWith, tap, type} from '../../../test/app';
import {storedVouchers, voucher} from '../../../test/vouchers';

async function open(fields) {
  const device = await launchWith([voucher(fields)]);
  await tap(/Americano/);
  return device;
}

test('brightness is full only while the barcode is in view', async () => {
  const {phone} = await open();
  const barcode = screen.getByLabelText('Barcode');
  const scrollTo = y => () => fireEvent(barcode, 'scroll', {nativeEvent: {contentOffset: {y}}});
  fireEvent(screen.getByText('9000 1234 5678'), 'layout', {
    nativeEvent: {layout: {y: 80, height: 220}},
  });

  const seen = [phone.fullBrightness];
  for (const event of [phone.leave, phone.comeBack, scrollTo(400), scrollTo(0)]) {
    await happen(event);
    seen.push(phone.fullBrightness);
  }
  for (const button of ['Edit', 'Back', 'Back']) {
    await tap(button);
    seen.push(phone.fullBrightness);
  }
  expect(seen).toEqual([true, false, true, false, true, false, true, false]);
});

test('with format NONE the photo serves at the till, bright at full screen too', async () => {
  const {phone} = await open({barcodeFormat: 'NONE'});
  expect(screen.queryByLabelText('Barcode')).toBeNull();
  expect(screen.getByText('9000 1234 5678')).toBeOnTheScreen();
  await tap('View photo');
  expect(control('Zoom in')).toBeOnTheScreen();
  expect(phone.fullBrightness).toBe(true);
});

test('a missing photo file is named, and the barcode still shows', async () => {
  await open();
  await happen(() => fireEvent(screen.getByLabelText('Voucher photo'), 'error'));
  expect(screen.getByText('The photo file is missing')).toBeOnTheScreen();
  expect(screen.getByLabelText('Barcode')).toBeOnTheScreen();
});

test('a double tap on "Mark used" does not undo itself', async () => {
  const device = await open();
  const button = control('Mark used');
  fireEvent.press(button, {nativeEvent: {pageX: 280, pageY: 790}});
  fireEvent.press(button, {nativeEvent: {pageX: 286, pageY: 783}});
  await happen();
  expect((await storedVouchers(device))[0].usedReason).toBe('used');
});

test('editing validates like Review, adds the memo and reschedules', async () => {
  const device = await open();
  await tap('Edit');
  await type('Barcode value', '8801-2345-6789-4');
  await tap('EAN13', 'radio');
  await tap('Save');
  expect(field('Barcode value').props.accessibilityHint).toMatch(/check digit is wrong/);

  await type('Barcode value', '8801-2345-6789-3');
  await type('Expiry date', '2027년 1월 8일');
  await type('Memo', 'Half spent');
  await tap('Save');
  expect(screen.getByText('8801 2345 6789 3')).toBeOnTheScreen();
  expect(screen.getByText('Half spent')).toBeOnTheScreen();
  expect(device.reminders.pending.map(({body}) => body)).toEqual(['Expires today', 'Expired']);
});

test('a rescan changes only the barcode, and says so when it finds none', async () => {
  const device = await open({barcodeValue: 'typo', barcodeFormat: 'QR', brand: 'Mine'});
  await tap('Edit');
  device.recognizer.recognize.mockResolvedValueOnce({lines: [], barcodes: []});
  await tap('Rescan barcode from photo');
  expect(screen.getByText('No barcode found in the photo')).toBeOnTheScreen();
  expect(field('Barcode value')).toHaveDisplayValue('typo');

  await tap('Rescan barcode from photo');
  await tap('Save');
  expect((await storedVouchers(device))[0]).toMatchObject({
    brand: 'Mine',
    barcodeValue: '900012345678',
    barcodeFormat: 'CODE128',
  });
});

test('Back closes the delete dialog first, and deleting takes photo and reminders', async () => {
  const device = await open();
  await tap('Delete');
  await happen(device.phone.pressBack);
  expect(control('Mark used')).toBeOnTheScreen();

  await tap('Delete');
  await tap('Delete');
  expect(screen.getByText('No vouchers yet')).toBeOnTheScreen();
  expect(device.phone.disk.photos.size).toBe(0);
  expect(device.reminders.pending).toEqual([]);
});
