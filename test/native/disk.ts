import {createHash} from 'node:crypto';
import {posix} from 'node:path';
import {nativeError} from './nativeModule';
import type {OS} from './phone';

const ANDROID_HOME = '/data/user/0/app.dasseo';
const IOS_HOME = '/var/mobile/Containers/Data/Application/6F1C0A52-3B7E-4D19-9A40-52C8E1B7D203';

export const FILE_BYTES = 482_113;

const FOLDERS = {
  android: {
    DocumentDirectoryPath: `${ANDROID_HOME}/files`,
    CachesDirectoryPath: `${ANDROID_HOME}/cache`,
    TemporaryDirectoryPath: `${ANDROID_HOME}/cache`,
  },
  ios: {
    DocumentDirectoryPath: `${IOS_HOME}/Documents`,
    CachesDirectoryPath: `${IOS_HOME}/Library/Caches`,
    TemporaryDirectoryPath: `/private${IOS_HOME}/tmp/`,
  },
};

/** On iOS, /var is a link to /private/var. */
const real = (path: string) => posix.resolve(path.replace(/^(file:\/\/)?(\/private)?/, ''));

/** An image's upright size and whatever else a test draws on it, or null for a file that is no image. */
type Content = {width: number; height: number} | null;

export type Disk = ReturnType<typeof createDisk>;

export function createDisk(os: OS) {
  const files = new Map<string, Content>();
  const folders = new Map<string, object>(Object.values(FOLDERS[os]).map(path => [real(path), {}]));
  const entries = () => [...files.keys(), ...folders.keys()];
  const has = (path: string) => entries().includes(real(path));

  function existing(path: string) {
    if (!has(path))
      throw nativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
    return real(path);
  }
  const read = (path: string) => files.get(real(path)) ?? null;
  function write(path: string, content: Content) {
    existing(posix.dirname(real(path)));
    files.set(real(path), content);
  }

  const library = {
    ...FOLDERS[os],
    exists: async (path: string) => has(path),
    mkdir: async (path: string, options = {}) => void folders.set(real(path), options),
    async readdir(path: string) {
      const folder = existing(path);
      return entries()
        .filter(entry => posix.dirname(entry) === folder)
        .map(entry => posix.basename(entry));
    },
    readDir: async (path: string) =>
      (await library.readdir(path)).map(name => ({
        name,
        path: `${path}/${name}`,
        size: FILE_BYTES,
      })),
    hash: async (path: string, algorithm: string) =>
      createHash(algorithm)
        .update(JSON.stringify(read(existing(path))))
        .digest('hex'),
    async moveFile(from: string, to: string) {
      await library.copyFile(from, to);
      files.delete(real(from));
    },
    async copyFile(from: string, to: string) {
      if (os === 'ios' && has(to)) {
        throw nativeError('NSCocoaErrorDomain:516', 'An item with the same name already exists.');
      }
      write(to, read(existing(from)));
    },
    unlink: jest.fn(async (path: string) => {
      const gone = existing(path);
      for (const entry of entries().filter(entry => `${entry}/`.startsWith(`${gone}/`))) {
        files.delete(entry);
        folders.delete(entry);
      }
    }),
  };

  return {
    library,
    files,
    folders,
    has,
    read,
    write,
    temporary: real(library.TemporaryDirectoryPath),
  };
}
