import {z} from 'zod';
import {SYMBOLOGIES} from '../../../shared/device';

export const BARCODE_FORMATS = [...SYMBOLOGIES, 'NONE'] as const;
export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];

export const LIMITS = {
  name: 60,
  brand: 40,
  barcodeValue: 64,
  memo: 200,
  amount: 10_000_000,
  vouchers: 5000,
};

// A damaged field that the voucher can be spent without takes a default, and costs nothing else.
const timestampSchema = z.iso.datetime().catch(new Date(0).toISOString());
const fractionSchema = z.number().min(0).max(1);

const photoSchema = z.object({
  name: z.string(),
  /** Width over height, of the whole photo. */
  aspect: z.number().positive().catch(1),
  /** Where the voucher lies, in fractions of the photo's sides. Null when that is not known. */
  crop: z
    .object({
      left: fractionSchema,
      top: fractionSchema,
      width: fractionSchema.positive(),
      height: fractionSchema.positive(),
    })
    .nullable()
    .catch(null),
  /** The same for the same picture, to tell a duplicate that has no code. */
  fingerprint: z.string().nullable().catch(null),
});

const spendSchema = z.object({
  id: z.string(),
  amount: z.int().positive(),
  spentAt: timestampSchema,
});

/** The stored form. It checks shape alone, so a stricter form never costs anyone a voucher. */
export const voucherSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  brand: z.string().catch(''),
  expiryDate: z.iso.date(),
  barcodeValue: z.string(),
  barcodeFormat: z.enum(BARCODE_FORMATS),
  photo: photoSchema.nullable(),
  memo: z.string().catch(''),
  /** The face value in won, of a voucher that can be spent in parts. */
  amount: z.int().positive().nullable(),
  spends: z.array(spendSchema),
  /** Its small print rules out an extension and a refund. */
  noExtension: z.boolean().catch(false),
  /** Its date or number was changed after it was saved, so the photo may show an old one. */
  differsFromPhoto: z.boolean().catch(true),
  usedAt: z.iso.datetime().nullable(),
  usedReason: z.enum(['used', 'gifted', 'refunded']).nullable(),
  giftMessage: z.string().nullable().catch(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Voucher = z.infer<typeof voucherSchema>;
export type Photo = NonNullable<Voucher['photo']>;

/** What the user can type. */
export type VoucherDetails = Pick<
  Voucher,
  'name' | 'brand' | 'expiryDate' | 'barcodeValue' | 'barcodeFormat' | 'amount' | 'memo'
>;

export const NOT_USED = {usedAt: null, usedReason: null, giftMessage: null};

// Anything shorter is worth nothing, and turns up in other text by chance.
const MIN_SECRET_LENGTH = 6;

/** What must be gone from all stored text once these vouchers are deleted. */
export const secretCodesOf = (vouchers: Voucher[]): string[] =>
  vouchers.map(({barcodeValue}) => barcodeValue).filter(code => code.length >= MIN_SECRET_LENGTH);

export const titleOf = ({brand, name}: Pick<Voucher, 'brand' | 'name'>): string =>
  name.startsWith(brand) ? name : `${brand} ${name}`;
