type Fields = Record<string, unknown>;

interface Migration {
  toVersion: number;
  /** A part that is not named stays as it is. */
  parts: Record<string, (data: Fields) => Fields>;
}

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

// A damaged value passes through these unchanged, for the schema to judge.
const upgrade = (value: unknown, step: (fields: Fields) => Fields) =>
  isFields(value) ? step(value) : value;
const upgradeEach = (list: unknown, step: (fields: Fields) => Fields) =>
  Array.isArray(list) ? list.map(item => upgrade(item, step)) : list;

/** Version 1 had no GS1-128 format, and kept the scanner's mark for it as part of the number. */
const markedAsGs1 = ({barcodeValue}: Fields) =>
  typeof barcodeValue === 'string' && barcodeValue.startsWith(']C1')
    ? {barcodeValue: barcodeValue.slice(3), barcodeFormat: 'GS1_128'}
    : {};

/** A released step is never edited, and takes no default from code that may change. */
const MIGRATIONS: Migration[] = [
  {
    toVersion: 2,
    parts: {
      vouchers: ({items}) => ({
        items: upgradeEach(items, voucher => ({
          ...voucher,
          ...markedAsGs1(voucher),
          photo: upgrade(voucher.photo, photo => ({...photo, crop: null, fingerprint: null})),
          amount: null,
          spends: [],
          noExtension: false,
          // Version 1 doesn't say what was edited, so it may have been the date or the number.
          differsFromPhoto: voucher.updatedAt !== voucher.createdAt,
        })),
      }),
      settings: settings => ({
        ...settings,
        remind30: false,
        findNewPhotos: false,
        politeGifts: false,
        lastBackupAt: null,
      }),
      alerts: alerts => ({
        ...alerts,
        items: upgradeEach(alerts.items, alert => ({...alert, voucherBrand: ''})),
      }),
      gifts: gifts => ({
        ...gifts,
        handOff: upgrade(gifts.handOff, handOff => ({...handOff, startedAt: handOff.at})),
      }),
    },
  },
  // Version 3 stores recent changes beside the vouchers. An older release would miss them.
  {toVersion: 3, parts: {}},
];

export const FORMAT_VERSION = Math.max(...MIGRATIONS.map(({toVersion}) => toVersion));

export const migrate = (part: string, version: number, data: unknown): unknown =>
  MIGRATIONS.filter(({toVersion}) => toVersion > version)
    .flatMap(({parts}) => parts[part] ?? [])
    .reduce(upgrade, data);
