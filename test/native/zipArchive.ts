import {posix} from 'node:path';
import {zipOf} from '../zips';
import type {Disk} from './disk';
import {eventSource, nativeError, type Emit} from './nativeModule';
import type {OS} from './phone';

const FAILURES = {
  android: {
    noZip: ['ERR_CORRUPT_ARCHIVE', 'Zip headers not found. Probably not a zip file'],
    wrongPassword: ['ERR_WRONG_PASSWORD', 'Wrong Password'],
    zipping: ['ERR_ZIP', 'java.io.IOException: write failed: ENOSPC (No space left on device)'],
    unzipping: ['ERR_UNZIP', 'java.io.IOException: write failed: ENOSPC (No space left on device)'],
  },
  ios: {
    noZip: ['ERR_FILE_NOT_FOUND', 'failed to open zip file'],
    wrongPassword: ['ERR_WRONG_PASSWORD', 'wrong password or failed to open encrypted zip entry'],
    zipping: ['ERR_ZIP', 'unable to zip'],
    unzipping: ['ERR_UNZIP', 'failed to write extracted file'],
  },
} as const;

export function createZipArchive(os: OS, disk: Disk, emit: Emit) {
  const failure = kind => nativeError(FAILURES[os][kind][0], FAILURES[os][kind][1]);
  let cancelled = false;

  function open(path: string): any {
    const zip: any = disk.read(path);
    if (!zip?.entries) throw failure('noZip');
    return zip;
  }

  async function eachEntry(paths: string[], kind: string, work: (path: string) => unknown) {
    cancelled = false;
    for (const [index, path] of paths.entries()) {
      await module.beforeEntry(path);
      if (cancelled) throw nativeError('ERR_CANCELLED', 'Operation cancelled');
      if (disk.space.free === 0) throw failure(kind);
      await work(path);
      emit('zipArchiveProgressEvent', {progress: (index + 1) / paths.length, filePath: path});
    }
  }

  async function zipFolder(folder: string, target: string, password = '') {
    // Android adds to a zip that is already there.
    const files = os === 'android' && disk.has(target) ? {...open(target).files} : {};
    const paths = [...disk.files.keys()].filter(path => path.startsWith(`${folder}/`));
    await eachEntry(paths, 'zipping', path => {
      files[posix.relative(folder, path)] = disk.read(path);
      disk.write(target, zipOf(files, {password}));
    });
    return target;
  }

  async function unzip(source: string, target: string, wanted: string[], password = '') {
    const zip = open(source);
    if (password && !zip.password) {
      throw nativeError(
        'ERR_NOT_PASSWORD_PROTECTED',
        `Zip file: ${source} is not password protected`,
      );
    }
    if (password !== zip.password) throw failure('wrongPassword');
    const withSlashes = (path: string) => path.replaceAll('\\', '/');
    const paths = Object.keys(zip.files).filter(path =>
      wanted.some(part => withSlashes(`${path}/`).startsWith(withSlashes(`${part}/`))),
    );
    if (paths.length === 0) {
      throw nativeError(
        'ERR_INVALID_ARGS',
        'None of the requested entries were found in the archive',
      );
    }
    await eachEntry(paths, 'unzipping', async path => {
      const file = `${target}/${os === 'android' ? withSlashes(path) : path}`;
      if (path.endsWith('/')) return disk.library.mkdir(file);
      await disk.library.mkdir(posix.dirname(file));
      disk.write(file, zip.files[path]);
    });
    return target;
  }

  const module = {
    ...eventSource,
    /** Not the library's: lets a test act halfway through a job. */
    beforeEntry: jest.fn(),
    zipFolder: jest.fn((folder, target) => zipFolder(folder, target)),
    zipFolderWithPassword: jest.fn(zipFolder),
    unzip: (source, target, _charset, wanted) => unzip(source, target, wanted),
    unzipWithPassword: (source, target, password, wanted) =>
      unzip(source, target, wanted, password),
    listContents: async (source: string) =>
      open(source).entries.map(({path, bytes, encrypted}) => ({
        path,
        size: bytes,
        compressedSize: bytes,
        isDirectory: path.endsWith('/'),
        isEncrypted: encrypted,
      })),
    cancel: async () => void (cancelled = true),
  };
  return module;
}
