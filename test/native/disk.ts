import {createHash} from 'node:crypto';
import {posix} from 'node:path';
import {bytesOf, firstBytesOf} from '../zips';
import {nativeError} from './nativeModule';
import type {OS} from './phone';

const ANDROID_HOME = '/data/user/0/app.dasseo';
const IOS_HOME = '/var/mobile/Containers/Data/Application/6F1C0A52-3B7E-4D19-9A40-52C8E1B7D203';

export const FILE_BYTES = bytesOf({});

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

/** An image's upright size and whatever else a test draws on it, text, a zip, or null for any other file. */
type Content = any;

export type Disk = ReturnType<typeof createDisk>;

export function createDisk(os: OS) {
  const files = new Map<string, Content>();
  const folders = new Map<string, object>(Object.values(FOLDERS[os]).map(path => [real(path), {}]));
  /** Other apps' files, by their `content://` URI. */
  const provided = new Map<string, Content>();
  const space = {free: 8e9};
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
    getFSInfo: async () => ({totalSpace: 128e9, freeSpace: space.free}),
    async mkdir(path: string, options = {}) {
      for (let folder = real(path); !has(folder); folder = posix.dirname(folder)) {
        folders.set(folder, {});
      }
      Object.assign(folders.get(real(path)), options);
    },
    writeFile: async (path: string, text: string) => write(path, text),
    readFile: async (path: string) => read(existing(path)),
    async read(path: string, length: number) {
      // It takes the -1 of an ended stream for a length.
      if (os === 'android' && read(path) === '') throw nativeError('RNFS', 'length=-1');
      return firstBytesOf(read(existing(path)), length);
    },
    stat: async (path: string) => ({size: bytesOf(read(existing(path)))}),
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
        size: bytesOf(read(`${path}/${name}`)),
        isDirectory: () => folders.has(real(`${path}/${name}`)),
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
      write(to, provided.get(from) ?? read(existing(from)));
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
    provided,
    space,
    has,
    read,
    write,
    temporary: real(library.TemporaryDirectoryPath),
  };
}
