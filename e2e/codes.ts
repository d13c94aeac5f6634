/** The app's format and value, then the same for ZXing, whose encoder is not the app's. */
export const CODES = [
  ['CODE128', '98510574607725', 'Code128'],
  ['GS1_128', '1012AB\x1d21345678', 'Code128', '(10)12AB(21)345678', 'gs1'],
  ['CODE39', 'GC-4821-77', 'Code39'],
  ['CODE93', 'GC48217730', 'Code93'],
  ['CODABAR', 'A482177301B', 'Codabar'],
  ['ITF', '004821773015', 'ITF'],
  ['EAN13', '8801234567893', 'EAN13'],
  ['EAN8', '96385074', 'EAN8'],
  ['UPC_A', '036000291452', 'UPCA'],
  ['UPC_E', '01234565', 'UPCE'],
  ['QR', '쿠폰 4821 7730 1596', 'QRCode'],
  ['PDF417', '4821773015960001', 'PDF417'],
  ['AZTEC', '4821773015960002', 'Aztec'],
  ['DATA_MATRIX', '4821773015960003', 'DataMatrix'],
];
