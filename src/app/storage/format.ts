import {z} from 'zod';
import {alertsSchema} from '../../entities/alert';
import {giftsSchema} from '../../entities/gift';
import {settingsSchema} from '../../entities/settings';
import {voucherSchema} from '../../entities/voucher';

/** Raise it with any change to a schema below, and have `decode` migrate the older versions. */
const FORMAT_VERSION = 1;

// Stored apart, so that typing a gift message doesn't rewrite thousands of vouchers.
const SCHEMAS = {
  vouchers: z.object({items: z.array(voucherSchema)}),
  settings: settingsSchema,
  alerts: alertsSchema,
  gifts: giftsSchema,
};

export type StoredPart = keyof typeof SCHEMAS;

export const STORED_PARTS = Object.keys(SCHEMAS) as StoredPart[];

export class Unreadable extends Error {
  constructor(readonly reason: 'damaged' | 'newer') {
    super(`Stored data is ${reason}`);
  }
}

const envelopeSchema = z.object({version: z.int().min(1), data: z.unknown().optional()});

function parseEnvelope(text: string) {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export const encode = (data: unknown): string => JSON.stringify({version: FORMAT_VERSION, data});

/**
 * Null when the text is damaged as a whole. A bad record is left out and a bad setting takes its
 * default; `rejected` counts both.
 */
export function decode(part: StoredPart, text: string | null, defaults: object) {
  const envelope = text === null ? null : parseEnvelope(text);
  if (!envelope) return null;
  if (envelope.version > FORMAT_VERSION) throw new Unreadable('newer');

  const {data, error} = SCHEMAS[part].safeParse(envelope.data);
  if (data) return {data, rejected: 0};

  const bad = new Set(error.issues.map(({path}) => path.slice(0, 2).join('.')));
  if (bad.has('')) return null;
  const stored = envelope.data as Record<string, unknown>;
  const salvaged = Object.entries(defaults).map(([key, fallback]) => {
    const value = stored[key];
    if (!Array.isArray(fallback)) return [key, hasFault(bad, key) ? fallback : value];
    return [
      key,
      Array.isArray(value) ? value.filter((_, index) => !bad.has(`${key}.${index}`)) : value,
    ];
  });
  const retried = SCHEMAS[part].safeParse(Object.fromEntries(salvaged));
  return retried.data ? {data: retried.data, rejected: bad.size} : null;
}

const hasFault = (bad: Set<string>, key: string) =>
  [...bad].some(path => path.split('.')[0] === key);
