import {removeUnusedPhotos, selectHasVouchers, selectVouchers} from '../../../entities/voucher';
import {stopIfCancelled, type PickedFile} from '../../../shared/device';
import {commit, type AppThunk} from '../../../shared/store';
import type {Backup} from './dataFile';
import {importActions} from './importActions';
import {mergeVouchers, type Merge} from './mergeVouchers';
import {namePhotos} from './photoNames';
import {RefusedFile} from './problem';
import {isWrongPassword, readBackup, type ReadOptions} from './readBackup';
import {needFreeSpace, withStaging} from './staging';

export interface Preview {
  backup: Backup;
  counts: Merge['counts'];
  takesSettings: boolean;
}

interface ImportOptions extends ReadOptions {
  /** Resolves once the user agrees. */
  confirm(preview: Preview): Promise<void>;
  onProgress(fraction: number): void;
}

type OpenBackup = Awaited<ReturnType<typeof readBackup>>;

/** What options would do now, and which photos it would have to unpack under which names. */
const planImport = ({backup, layout}: OpenBackup) =>
  (async (_, getState, {device}) => {
    const onPhone = new Set(await device.photos.list());
    const vouchers = selectVouchers(getState());
    const names = namePhotos(
      {vouchers, files: onPhone},
      {vouchers: backup.vouchers, files: layout.photoNames},
    );
    const {toSave, counts} = mergeVouchers(vouchers, backup.vouchers, {onPhone, names});
    const wanted = new Set([...toSave.values()].map(({photo}) => photo?.name));
    const used = [...names].filter(([, name]) => wanted.has(name));
    const toUnpack = new Map(used.filter(([, name]) => !onPhone.has(name)));
    return {counts, photos: {onPhone, names: new Map(used)}, toUnpack};
  }) satisfies AppThunk<unknown>;

/** The photos go first: cut short, this leaves only spare photos, which the next start sweeps. */
const applyImport =
  (opened: OpenBackup, {signal, onProgress}: ImportOptions): AppThunk<Promise<number>> =>
  async (dispatch, getState, {device}) => {
    const {zip, layout, password, backup} = opened;
    const {photos, toUnpack} = await dispatch(planImport(opened));
    const photosBefore = selectVouchers(getState()).flatMap(({photo}) => photo?.name ?? []);
    try {
      if (toUnpack.size > 0) {
        await zip.unpackPhotos(layout.photoFolder, toUnpack, {password, signal, onProgress});
      }
      stopIfCancelled(signal);
      // Merged anew, since a notification's button may have changed a voucher meanwhile.
      const state = getState();
      const merge = mergeVouchers(selectVouchers(state), backup.vouchers, photos);
      await dispatch(commit(...importActions(state, backup, merge, device.clock.now())));
      return merge.toSave.size;
    } catch (error) {
      // The password did open the data. A damaged encrypted photo fails in the same way.
      throw isWrongPassword(error) ? new RefusedFile('damaged') : error;
    } finally {
      await dispatch(removeUnusedPhotos([...toUnpack.values(), ...photosBefore])).catch(
        console.warn,
      );
    }
  };

/** Reads a file, asks, and merges it whole or not at all. Resolves to how many vouchers changed. */
export const importBackup = (picked: PickedFile, options: ImportOptions) =>
  withStaging(async (dispatch, getState, {device: {backupFiles}}) => {
    const opened = await readBackup(backupFiles, picked, options);
    const {backup, layout} = opened;
    const {counts, toUnpack} = await dispatch(planImport(opened));
    const photoBytes = toUnpack.size > 0 ? layout.photoFolder.bytes : 0;
    await needFreeSpace(backupFiles, photoBytes + layout.data.bytes);

    await options.confirm({backup, counts, takesSettings: !selectHasVouchers(getState())});
    return dispatch(applyImport(opened, options));
  });
