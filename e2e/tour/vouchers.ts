import {voucher} from '../app';

export const LONG = {
  name: '아주 긴 이름'.padEnd(60, '가'),
  brand: 'W'.repeat(40),
  barcodeValue: '9'.repeat(64),
};

export const VOUCHERS = [
  voucher({
    ...LONG,
    id: 'soon',
    expiryDate: '2027-01-10',
    barcodeFormat: 'QR',
    memo: 'Memo '.repeat(40),
  }),
  voucher({...LONG, id: 'later', expiryDate: '2029-12-20', photo: null}),
  voucher({...LONG, id: 'old', expiryDate: '2023-01-02', photo: null, barcodeFormat: 'NONE'}),
  voucher({
    ...LONG,
    id: 'gift',
    usedReason: 'gifted',
    usedAt: '2026-12-28T00:00:00.000Z',
    giftMessage: 'Enjoy!',
  }),
];
