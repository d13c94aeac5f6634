import {nanoid} from 'nanoid/non-secure';
import type {Reading} from '../../../entities/reading';
import type {Photo} from '../../../entities/voucher';
import type {PickedImage, ScannedBarcode} from '../../../shared/device';
import type {Failure} from '../../../shared/lib';
import type {Refusal} from './importPhoto';

export type ImportSource = 'gallery' | 'camera' | 'share' | 'paste' | 'library';

/** What came in, until it is read. After that, one of the vouchers in it. */
export interface ImportItem {
  id: string;
  source: ImportSource;
  /** It came by itself, so Review shows it and the list doesn't. */
  alone?: boolean;

  /** A temporary file, which is released once `photo` is stored. */
  image?: PickedImage;
  liveBarcodes?: ScannedBarcode[];
  text?: string;
  libraryId?: string;

  photo?: Photo;
  reading?: Reading;
  isVoucher?: boolean;
  isOneOfSeveral?: boolean;
  failure?: Refusal | Failure;

  /** The user's own choice, where they made one. */
  included?: boolean;
  saving?: boolean;
}

export const newItem = (fields: Omit<ImportItem, 'id'>): ImportItem => ({...fields, id: nanoid()});

export const isUnread = ({reading, failure}: ImportItem): boolean => !reading && !failure;

export const readingsOf = (items: ImportItem[]): Reading[] =>
  items.flatMap(({reading}) => reading ?? []);

/** One item for each voucher read in `item`. The first keeps its id, and all share its photo. */
export const splitItem = (
  item: ImportItem,
  {readings, isVoucher}: {readings: Reading[]; isVoucher: boolean},
): ImportItem[] =>
  readings.map((reading, index) => ({
    ...item,
    id: index === 0 ? item.id : `${item.id}/${index}`,
    alone: item.alone && readings.length === 1,
    saving: item.saving && index === 0,
    photo: item.photo && {...item.photo, crop: reading.crop},
    reading,
    isVoucher,
    isOneOfSeveral: readings.length > 1,
  }));
