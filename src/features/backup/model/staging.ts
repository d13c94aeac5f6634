import {weakMapMemoize} from '@reduxjs/toolkit';
import type {BackupFiles, PickedFile} from '../../../shared/device';
import {createTaskQueue} from '../../../shared/lib';
import type {AppThunk, Services} from '../../../shared/store';
import {NoRoom} from './problem';

/** For the zip's own records, and so that the app can still save afterwards. */
const SPARE_BYTES = 5_000_000;

export async function needFreeSpace(files: BackupFiles, bytes: number): Promise<void> {
  const missing = bytes + SPARE_BYTES - (await files.freeBytes());
  if (missing > 0) throw new NoRoom(missing);
}

const queueOf: (services: Services) => ReturnType<typeof createTaskQueue> =
  weakMapMemoize(createTaskQueue);

/**
 * Staged copies hold spendable codes, so they go however `work` ends. It waits its turn, since a
 * job that was cancelled may still be stopping.
 */
export const withStaging =
  <Result>(work: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> =>
  (dispatch, _, services) =>
    queueOf(services)(() =>
      dispatch(work).finally(() => services.device.backupFiles.clearStaging().catch(console.warn)),
    );

/** Waits too: the picker's own copy would go with the staging of a job that ends meanwhile. */
export const pickFile =
  (): AppThunk<Promise<PickedFile | null>> => (_dispatch, _getState, services) =>
    queueOf(services)(() => services.device.backupFiles.pick());
