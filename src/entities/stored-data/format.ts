import {z} from 'zod';
import {alertsSchema, NO_ALERTS} from '../alert';
import {giftsSchema, NO_GIFTS} from '../gift';
import {libraryMemorySchema, NO_LIBRARY_MEMORY} from '../library-memory';
import {DEFAULT_SETTINGS, settingsSchema} from '../settings';
import {NO_VOUCHERS, vouchersSchema} from '../voucher';
import {FORMAT_VERSION, migrate} from './migrations';
import {salvage} from './salvage';

// Stored apart, so that typing a gift message doesn't rewrite thousands of vouchers.
const SCHEMAS = {
  vouchers: vouchersSchema,
  settings: settingsSchema,
  alerts: alertsSchema,
  gifts: giftsSchema,
  libraryMemory: libraryMemorySchema,
};

export type StoredPart = keyof typeof SCHEMAS;
export type StoredData = {[Part in StoredPart]: z.infer<(typeof SCHEMAS)[Part]>};

export const STORED_PARTS = Object.keys(SCHEMAS) as StoredPart[];

export const DEFAULT_DATA: StoredData = {
  vouchers: NO_VOUCHERS,
  settings: DEFAULT_SETTINGS,
  alerts: NO_ALERTS,
  gifts: NO_GIFTS,
  libraryMemory: NO_LIBRARY_MEMORY,
};

export class UnreadableData extends Error {
  constructor(readonly reason: 'damaged' | 'newer') {
    super(`Stored data is ${reason}`);
  }
}

const envelopeSchema = z.object({version: z.int().min(1), data: z.unknown().optional()});

/** A part as it is stored, ready for `JSON.stringify`. */
export const encodePart = (data: StoredData[StoredPart]) => ({version: FORMAT_VERSION, data});

/**
 * Reads a part of any released version. Null when it is damaged as a whole. A bad record is left
 * out and a bad setting takes its default; `rejected` holds both.
 */
export function decodePart<Part extends StoredPart>(part: Part, stored: unknown) {
  const envelope = envelopeSchema.safeParse(stored).data;
  if (!envelope) return null;
  if (envelope.version > FORMAT_VERSION) throw new UnreadableData('newer');
  const schema = SCHEMAS[part] as z.ZodType as z.ZodType<StoredData[Part]>;
  return salvage(schema, migrate(part, envelope.version, envelope.data), DEFAULT_DATA[part]);
}
