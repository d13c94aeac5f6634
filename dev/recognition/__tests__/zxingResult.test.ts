import {barcodeOf} from '../zxingResult';

const position = {
  topLeft: {x: 60, y: 70},
  topRight: {x: 360, y: 60},
  bottomRight: {x: 365, y: 160},
  bottomLeft: {x: 65, y: 170},
};

test.each([
  [{format: 'Code128', symbologyIdentifier: ']C0', text: '0044'}, 'CODE128', '0044'],
  [
    {format: 'Code128', symbologyIdentifier: ']C1', text: '101A\x1d2112'},
    'GS1_128',
    '101A\x1d2112',
  ],
  [{format: 'UPCE', text: '0012345000065', extra: '{"UPCE":"01234565"}'}, 'UPC_E', '01234565'],
  [{format: 'ISBN', symbology: 'EANUPC', text: '9788912345679'}, 'EAN13', '9788912345679'],
  [{format: 'ITF14', symbology: 'ITF', text: '55210948337716'}, 'ITF', '55210948337716'],
])('%j is %s, with the box around its corners', (result, format, value) => {
  expect(barcodeOf({...result, position})).toEqual({
    value,
    format,
    frame: {left: 60, top: 60, width: 305, height: 110},
  });
});
