import {recognizedText} from '../../../test/native/media';
import {nativeError} from '../../../test/native/nativeModule';
import {PLATFORMS, startPhone} from '../../../test/native/phone';

const PHOTO = 'file:///photos/v1.jpg';

describe.each(PLATFORMS)('the recogniser on %s', os => {
  it("gives the Korean model's lines, each with its frame when it has one", async () => {
    const {device, native} = startPhone(os);
    const text = recognizedText(['교환처', '유효기간'], ['2027.03.15']);
    delete text.blocks[1].lines[0].frame;
    native.TextRecognition.recognize.mockResolvedValue(text);

    expect((await device.recognizer.recognize(PHOTO)).lines).toEqual([
      {text: '교환처', frame: {left: 60, top: 600, width: 90, height: 36}},
      {text: '유효기간', frame: {left: 60, top: 670, width: 120, height: 36}},
      {text: '2027.03.15'},
    ]);
    expect(native.TextRecognition.recognize).toHaveBeenCalledWith(PHOTO, 'Korean');
  });

  it("names each of ML Kit's formats", async () => {
    const {device, native} = startPhone(os);
    const unknown = os === 'android' ? -1 : 0;
    const codes = [1, 2, 4, 8, 16, 32, 64, 128, 256, 512, 1024, 2048, 4096, unknown];
    native.BarcodeScanning.scan.mockResolvedValue(codes.map(format => ({format, value: '0123'})));

    const {barcodes} = await device.recognizer.recognize(PHOTO);
    expect(barcodes.map(({format}) => format).join(' ')).toBe(
      'CODE128 CODE39 CODE93 CODABAR DATA_MATRIX EAN13 EAN8 ITF QR UPC_A UPC_E PDF417 AZTEC UNKNOWN',
    );
  });

  it('keeps the readable barcode when the text fails and another code has no value', async () => {
    const {device, native} = startPhone(os);
    native.TextRecognition.recognize.mockRejectedValue(
      nativeError('Text Recognition', 'Text recognition failed'),
    );
    native.BarcodeScanning.scan.mockResolvedValue([
      {format: 256, value: os === 'android' ? null : ''},
      {format: 512, value: '012345678905'},
    ]);
    expect(await device.recognizer.recognize(PHOTO)).toEqual({
      lines: [],
      barcodes: [{format: 'UPC_A', value: '012345678905'}],
    });
  });
});
