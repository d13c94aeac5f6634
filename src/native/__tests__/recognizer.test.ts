import {pickerAsset} from '../../../test/native/media';
import {nativeError} from '../../../test/native/nativeModule';
import {PLATFORMS, startPhone} from '../../../test/native/phone';
import {voucherPicture} from '../../../test/native/pictures';
import {SYMBOLOGIES} from '../../shared/device';

const frame = {left: 60, top: 1300, width: 600, height: 160};

function phoneWith(os, picture) {
  const {device, disk, native} = startPhone(os);
  const {uri} = pickerAsset(os, disk, {...voucherPicture([]), ...picture});
  return {
    readText: native.VisionIOS?.readLines ?? native.TextRecognition.recognize,
    recognize: () => device.recognizer.recognize(uri),
    hasBarcode: () => device.recognizer.hasBarcode(uri),
  };
}

describe.each(PLATFORMS)('the recogniser on %s', os => {
  it('gives lines and codes with their frames in pixels, from one look at a screenshot', async () => {
    const {recognize, readText} = phoneWith(os, voucherPicture(['교환처', '유효기간'], '98510574'));
    expect(await recognize()).toEqual({
      lines: [
        {text: '교환처', frame: {left: 60, top: 600, width: 90, height: 36}},
        {text: '유효기간', frame: {left: 60, top: 670, width: 120, height: 36}},
      ],
      barcodes: [{value: '98510574', format: 'CODE128', frame}],
    });
    expect(readText.mock.calls.map(([, ...how]) => how)).toEqual([
      os === 'ios' ? [0, 2400] : ['Korean'],
    ]);
  });

  it('names every format, and leaves the GS1 mark out of the value', async () => {
    const printed = [...SYMBOLOGIES, 'UNKNOWN'].map(format => ({format, value: '0123', frame}));
    const asRead = code =>
      os === 'ios' && code.format === 'UPC_A' ? {format: 'EAN13', value: '00123', frame} : code;
    const {barcodes} = await phoneWith(os, {barcodes: printed}).recognize();
    expect(barcodes).toEqual(printed.map(asRead));
  });

  it('keeps the separators of a GS1 code, and a QR code that only begins like one', async () => {
    const barcodes = [
      {format: 'GS1_128', value: '10AB12\x1d17270315', frame},
      {format: 'QR', value: ']C1ABC', frame},
    ];
    expect((await phoneWith(os, {barcodes}).recognize()).barcodes).toEqual(barcodes);
  });

  it('keeps the readable barcode when the text fails and another code has no value', async () => {
    const readable = {format: 'EAN8', value: '96385074', frame};
    const {recognize, readText} = phoneWith(os, {
      barcodes: [{format: 'QR', value: null, frame}, readable],
    });
    readText.mockRejectedValue(nativeError('EUNSPECIFIED', 'Text recognition failed'));
    expect(await recognize()).toEqual({lines: [], barcodes: [readable]});
  });

  it('looks for a barcode without reading text', async () => {
    expect(await phoneWith(os, voucherPicture(['점심'])).hasBarcode()).toBe(false);
    const {hasBarcode, readText} = phoneWith(os, voucherPicture(['교환처'], '98510574'));
    expect(await hasBarcode()).toBe(true);
    expect(readText).not.toHaveBeenCalled();
  });

  it.each([1801, 2880, 9000])('finds everything once and whole, %i pixels long', async height => {
    const down = (step, size) =>
      Array.from({length: Math.floor(height / step)}, (_, row) => ({
        ...frame,
        top: row * step,
        height: size,
      }));
    const lines = down(37, 30).map(frame => ({text: `줄 ${frame.top}`, frame}));
    const barcodes = down(490, 400).map(frame => ({
      format: 'CODE128',
      value: `9${frame.top}`,
      frame,
    }));
    const {recognize} = phoneWith(os, {width: 720, height, lines, barcodes});
    expect(await recognize()).toEqual({lines, barcodes});
  });
});
