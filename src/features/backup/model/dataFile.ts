import {z} from 'zod';
import {DEFAULT_SETTINGS, type Settings} from '../../../entities/settings';
import {decodePart, DEFAULT_DATA, encodePart, type StoredData} from '../../../entities/stored-data';
import {parseJson} from '../../../shared/lib';
import {RefusedFile} from './problem';

// Only what is named here travels. Any other part or setting is about one phone.
type PortableData = Pick<StoredData, 'vouchers' | 'settings' | 'alerts' | 'gifts'>;

const PORTABLE_SETTINGS: (keyof Settings)[] = [
  'remind30',
  'remind7',
  'remind3',
  'remind1',
  'remindToday',
  'remindTime',
  'theme',
  'sortOrder',
  'politeGifts',
];

const portable = (settings: Settings): Partial<Settings> =>
  Object.fromEntries(PORTABLE_SETTINGS.map(key => [key, settings[key]]));

export const encodeBackup = (data: PortableData, exportedAt: string): string =>
  JSON.stringify({
    exportedAt,
    vouchers: encodePart(data.vouchers),
    settings: encodePart({...DEFAULT_SETTINGS, ...portable(data.settings)}),
    alerts: encodePart(data.alerts),
    gifts: encodePart({...data.gifts, handOff: null}),
  });

/** Reads the data of any released version. Any part but the vouchers may be lost. */
export function decodeBackup(text: string) {
  const file = z.looseObject({}).catch({}).parse(parseJson(text));
  const vouchers = decodePart('vouchers', file.vouchers);
  const exportedAt = z.iso.datetime().safeParse(file.exportedAt).data;
  if (!vouchers || !exportedAt) throw new RefusedFile('damaged');

  const read = <Part extends keyof PortableData>(part: Part) =>
    decodePart(part, file[part])?.data ?? DEFAULT_DATA[part];
  const {drafts, sentMessages} = read('gifts');
  return {
    exportedAt,
    vouchers: [...new Map(vouchers.data.items.map(voucher => [voucher.id, voucher])).values()],
    damagedVouchers: vouchers.rejected.length,
    settings: portable(read('settings')),
    alerts: read('alerts').items,
    drafts,
    sentMessages,
  };
}

export type Backup = ReturnType<typeof decodeBackup>;
