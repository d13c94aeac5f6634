import {settingsChanged} from '../../../entities/settings';
import {selectVouchers} from '../../../entities/voucher';
import {timestampOf, type ZipJob} from '../../../shared/device';
import {afterPaint} from '../../../shared/lib';
import {selectToday} from '../../../shared/store';
import {encodeBackup} from './dataFile';
import {needFreeSpace, withStaging} from './staging';
import {DATA_FILE, PHOTO_FOLDER} from './zipLayout';

export const exportBackup = (job: ZipJob) =>
  withStaging(async (dispatch, getState, {device: {backupFiles, clock}}) => {
    await afterPaint();
    const state = getState();
    const exportedAt = timestampOf(clock);
    const content = encodeBackup(state, exportedAt);
    const inUse = new Set(selectVouchers(state).map(({photo}) => photo?.name));
    const photos = [...(await backupFiles.photoSizes())].filter(([name]) => inUse.has(name));
    const bytes = photos.reduce((sum, [, size]) => sum + size, content.length);
    await needFreeSpace(backupFiles, 2 * bytes);

    const outcome = await backupFiles.save(
      `dasseo-backup-${selectToday(state)}.zip`,
      {
        text: {path: DATA_FILE, content},
        photos: {folder: PHOTO_FOLDER, names: photos.map(([name]) => name)},
      },
      job,
    );
    if (outcome === 'saved') dispatch(settingsChanged({lastBackupAt: exportedAt}));
    return outcome;
  });
