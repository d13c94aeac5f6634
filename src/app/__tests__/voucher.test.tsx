import {fireEvent, screen} from '@testing-library/react-native';
import {control, field, happen, tap, type} from '../../../test/app';
import {openVoucher} from '../../../test/voucherScreen';

test('brightness is full only while the barcode is in view', async () => {
  const {phone} = await openVoucher();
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
  for (const button of ['Delete', 'Cancel', 'Edit', 'Back', 'Back']) {
    await tap(button);
    expect(phone.keptAwake).toBe(phone.fullBrightness);
    seen.push(phone.fullBrightness);
  }
  expect(seen).toEqual([true, false, true, false, true, false, true, false, true, false]);
});

test('with format NONE the photo serves at the till, bright at full screen too', async () => {
  const {phone} = await openVoucher({barcodeFormat: 'NONE'});
  expect(screen.queryByLabelText('Barcode')).toBeNull();
  expect(screen.getByText('9000 1234 5678')).toBeOnTheScreen();
  await tap('View photo');
  expect(control('Zoom in')).toBeOnTheScreen();
  expect(phone.fullBrightness).toBe(true);
});

test('a tap on the number copies it without spaces, and the snackbar names the voucher', async () => {
  const {clipboard} = await openVoucher();
  await tap('9000 1234 5678');
  expect(clipboard.copy).toHaveBeenCalledWith('900012345678');
  expect(screen.getByText('Number copied')).toBeOnTheScreen();
  expect(screen.getAllByText('Americano')).toHaveLength(2);
});

test('the screen shows where the voucher lies in its photo, and full screen all of it', async () => {
  const crop = {left: 0.25, top: 0.5, width: 0.5, height: 0.125};
  await openVoucher({photo: {name: 'long.jpg', aspect: 0.125, crop, fingerprint: null}});
  const photo = () => screen.getByLabelText('Voucher photo');
  expect(photo()).toHaveStyle({width: 200, height: 1600, left: -50, top: -800});
  await tap('View photo');
  // As wide as the screen from its first layout, which is the size that iOS decodes.
  expect(photo()).toHaveStyle({width: 390, height: 3120});
});

test('a missing photo file is named, and the barcode still shows', async () => {
  await openVoucher();
  await happen(() => fireEvent(screen.getByLabelText('Voucher photo'), 'error'));
  expect(screen.getByText('The photo file is missing')).toBeOnTheScreen();
  expect(screen.getByLabelText('Barcode')).toBeOnTheScreen();
});

test('a double tap on "Mark used" does not undo itself', async () => {
  const device = await openVoucher();
  const button = control('Mark used');
  fireEvent.press(button, {nativeEvent: {pageX: 280, pageY: 790}});
  fireEvent.press(button, {nativeEvent: {pageX: 286, pageY: 783}});
  await happen();
  expect((await device.stored()).usedReason).toBe('used');
});

test('editing validates like Review, adds the memo and reschedules', async () => {
  const device = await openVoucher();
  await tap('Edit');
  await type('Barcode value', '8801-2345-6789-4');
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
  const device = await openVoucher({barcodeValue: 'typo', barcodeFormat: 'QR', brand: 'Mine'});
  await tap('Edit');
  device.recognizer.recognize.mockResolvedValueOnce({lines: [], barcodes: []});
  await tap('Rescan barcode from photo');
  expect(screen.getByText('No barcode found in the photo')).toBeOnTheScreen();
  expect(field('Barcode value')).toHaveDisplayValue('typo');

  await tap('Rescan barcode from photo');
  await tap('Save');
  expect(await device.stored()).toMatchObject({
    brand: 'Mine',
    barcodeValue: '900012345678',
    barcodeFormat: 'CODE128',
  });
});

test('Back closes the delete dialog first, and deleting takes photo and reminders', async () => {
  const device = await openVoucher();
  await tap('Delete');
  await happen(device.phone.pressBack);
  expect(control('Mark used')).toBeOnTheScreen();

  await tap('Delete');
  await tap('Delete');
  expect(control('Unused 0', 'tab')).toBeOnTheScreen();
  expect(device.phone.disk.photos.size).toBe(0);
  expect(device.reminders.pending).toEqual([]);
});
