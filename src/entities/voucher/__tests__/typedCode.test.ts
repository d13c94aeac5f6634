import fc from 'fast-check';
import {BARCODE_FORMATS, parseTypedCode, tidiedTextOf, typedCodeOf} from '..';

const typedOver = (original, format, text) => ({...typedCodeOf(original, format), text});
const fromScratch = text => parseTypedCode(typedOver('', 'NONE', text));

test.each([
  '0865 6778-4505',
  '0865.6778.4505',
  '0865. 6778. 4505.',
  '0865/6778/4505',
  '0865ㆍ6778·4505',
  '０８６５\u00a06778–4505\n',
  '\u202d0865\u20606778\u200d4505\ufeff\u3164',
  "'086567784505",
  '[0865\t6778\r\n4505]',
])('%j is 086567784505', text => {
  expect(fromScratch(text)).toEqual({value: '086567784505', format: 'CODE128'});
});

test.each([
  [' AB–12\u200b 3456 ', 'AB-123456', 'CODE128'],
  ['8801 2345 6789 3', '8801234567893', 'EAN13'],
  // As EAN13, so that its wrong check digit is named.
  ['8801 2345 6789 4', '8801234567894', 'EAN13'],
  ['9001 2345 6789 6', '9001234567896', 'CODE128'],
  ['8801 2345 6789', '880123456789', 'CODE128'],
  ['https://gift.example/v/12-34', 'https://gift.example/v/12-34', 'QR'],
  [' \u200b', '', 'NONE'],
])('%j is %s, and gets %s by itself', (text, value, format) => {
  expect(fromScratch(text)).toEqual({value, format});
});

test.each([
  ['1234-5678-9012', 'QR', '1234-5678-9013', '1234-5678-9013'],
  ['1234-5678', 'CODE128', '1234 - 5679', '1234-5679'],
  ['AB 1234', 'CODE39', 'AB 1235', 'AB 1235'],
  ['123456789012', 'QR', '1234-5678-9013', '123456789013'],
  ['10AB12\x1d21345', 'GS1_128', '10AB12 21346', '10AB12\x1d21346'],
  ['8801234567893', 'EAN13', '8801 2345 6789', '880123456789'],
  ['123456', 'NONE', '1234 57', '123457'],
])('%j in %s, retyped as %j, keeps its format and own signs', (original, format, text, value) => {
  expect(parseTypedCode(typedOver(original, format, text))).toEqual({value, format});
});

test('a number typed over a link takes neither its dots nor its format', () => {
  const typed = typedOver('https://app.example/get', 'QR', '0865.6778.4505');
  expect(parseTypedCode(typed)).toEqual({value: '086567784505', format: 'CODE128'});
});

test('an untouched code stays exact, and tidying never changes a code', () => {
  const code = fc.string({unit: fc.constantFrom(...'00112233A -.\x1d\u200b'), maxLength: 12});
  fc.assert(
    fc.property(code, fc.constantFrom(...BARCODE_FORMATS), code, (value, format, text) => {
      expect(parseTypedCode(typedCodeOf(value, format))).toEqual({value, format});
      const typed = typedOver(value, format, text);
      expect(parseTypedCode({...typed, text: tidiedTextOf(typed)})).toEqual(parseTypedCode(typed));
    }),
    {seed: 14, numRuns: 500},
  );
});
