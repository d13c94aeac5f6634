import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import {codegenConfig, dependencies} from '../../package.json';
import {reactNative} from './programs';

interface Autolinking {
  dependencies: Record<string, {platforms: {android: object | null; ios: object | null}}>;
}

const nativeLibraries = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(join('node_modules', name)).some(file => file.endsWith('.podspec')),
);

export function checkAutolinking(): void {
  const linked: Autolinking = JSON.parse(reactNative('config'));
  const expected = {
    android: nativeLibraries,
    // ML Kit would send usage metrics from iOS.
    ios: nativeLibraries.filter(name => !name.startsWith('@react-native-ml-kit/')),
  };
  for (const platform of ['android', 'ios'] as const) {
    const names = Object.entries(linked.dependencies)
      .filter(([, {platforms}]) => platforms[platform])
      .map(([name]) => name);
    assert.deepEqual(names.sort(), expected[platform].toSorted());
    console.log(`Autolinking: ${names.length} libraries on ${platform}`);
  }
}

function specOf(library: string): string[] {
  const manifest = JSON.parse(readFileSync(join('node_modules', library, 'package.json'), 'utf8'));
  return manifest.codegenConfig ? [manifest.codegenConfig.name] : [];
}

export function checkCodegen(folder: string): void {
  const specs = [codegenConfig.name, ...nativeLibraries.flatMap(specOf)];
  for (const platform of ['android', 'ios']) {
    const output = join(folder, platform);
    reactNative('codegen', `--platform=${platform}`, `--outputPath=${output}`);
    const written = readdirSync(output, {recursive: true, encoding: 'utf8'}).map(path =>
      basename(path, '.h'),
    );
    const missing = specs.filter(spec => !written.includes(spec));
    assert.deepEqual(missing, [], `Codegen wrote nothing on ${platform} for ${missing.join(', ')}`);
  }
  console.log(`Codegen: ${specs.length} specs on both platforms`);
}
