import {z} from 'zod';

export const BARCODE_FORMATS = ['CODE128', 'EAN13', 'QR', 'PDF417', 'NONE'] as const;
export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];

export const LIMITS = {name: 60, brand: 40, barcodeValue: 64, memo: 200, vouchers: 5000};

/** The stored form. It checks shape alone, so a stricter form never costs anyone a voucher. */
export const voucherSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  brand: z.string(),
  expiryDate: z.iso.date(),
  barcodeValue: z.string(),
  barcodeFormat: z.enum(BARCODE_FORMATS),
  /** `aspect` is width over height. */
  photo: z.object({name: z.string(), aspect: z.number().positive()}).nullable(),
  memo: z.string(),
  usedAt: z.iso.datetime().nullable(),
  usedReason: z.enum(['used', 'gifted']).nullable(),
  giftMessage: z.string().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Voucher = z.infer<typeof voucherSchema>;
export type Photo = NonNullable<Voucher['photo']>;

/** What the user can type. */
export type VoucherDetails = Pick<
  Voucher,
  'name' | 'brand' | 'expiryDate' | 'barcodeValue' | 'barcodeFormat' | 'memo'
>;

export const NOT_USED = {usedAt: null, usedReason: null, giftMessage: null};

export const titleOf = ({brand, name}: Pick<Voucher, 'brand' | 'name'>): string =>
  name.startsWith(brand) ? name : `${brand} ${name}`;
