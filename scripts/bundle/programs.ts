import {execFileSync} from 'node:child_process';
import {dirname, join} from 'node:path';

const packageFolder = (name: string) => dirname(require.resolve(`${name}/package.json`));

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const run = (program: string, args: string[]) => execFileSync(program, args, {encoding: 'utf8'});

export const reactNative = (...args: string[]) =>
  run(process.execPath, [join(packageFolder('react-native'), 'cli.js'), ...args]);

export function hermesc(...args: string[]): void {
  const program = HERMESC[process.platform] ?? 'linux64-bin/hermesc';
  run(join(packageFolder('hermes-compiler'), 'hermesc', program), args);
}
