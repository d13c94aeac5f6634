import {shallowEqual} from 'react-redux';
import {DEFAULT_DATA, type StoredData, type StoredPart} from '../../entities/stored-data';
import {differenceBetween, NO_VOUCHERS, withSaved} from '../../entities/voucher';

/** A shorter list is quick enough to write whole. */
const LONG_LIST = 200;
const MAX_RECENT = 50;

/** A long list's latest changes are stored beside it, so that one change doesn't rewrite it all. */
export type DiskData = StoredData & {recentVouchers: StoredData['vouchers']};
export type DiskPart = keyof DiskData;

export const EMPTY_DISK: DiskData = {...DEFAULT_DATA, recentVouchers: NO_VOUCHERS};
export const DISK_PARTS = Object.keys(EMPTY_DISK) as DiskPart[];

export const storedPartOf = (part: DiskPart): StoredPart =>
  part === 'recentVouchers' ? 'vouchers' : part;

export const hasLongList = ({vouchers}: StoredData) => vouchers.items.length >= LONG_LIST;

export const fromDisk = ({recentVouchers, ...data}: DiskData): StoredData => ({
  ...data,
  vouchers: {items: withSaved(data.vouchers.items, recentVouchers.items)},
});

/** What `disk` must become to hold `data`. A part that can stay as it is keeps its identity. */
export function toDisk(data: StoredData, disk: DiskData): DiskData {
  const {was, now} = differenceBetween(disk.vouchers.items, data.vouchers.items);
  const keepsOrder = was.every(({id}, place) => id === now[place]?.id);
  const staysBeside = hasLongList(disk) && keepsOrder && now.length <= MAX_RECENT;
  const recent = staysBeside ? now : [];
  return {
    ...data,
    vouchers: staysBeside || was.length + now.length === 0 ? disk.vouchers : data.vouchers,
    recentVouchers: shallowEqual(recent, disk.recentVouchers.items)
      ? disk.recentVouchers
      : {items: recent},
  };
}
