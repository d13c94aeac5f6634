import assert from 'node:assert/strict';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {toolingAmong} from './tooling';
import {hermesc, reactNative} from './programs';

const ENTRY = 'index.js';

const megabytes = (path: string) => `${(statSync(path).size / 1e6).toFixed(2)} MB`;

export function makeReleaseBundle(platform: 'android' | 'ios', folder: string): void {
  const script = join(folder, 'index.bundle');
  const sourceMap = `${script}.map`;
  const bytecode = `${script}.hbc`;

  mkdirSync(folder, {recursive: true});
  reactNative(
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY}`,
    '--dev=false',
    // As in Gradle and Xcode, which leave the optimising to Hermes.
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  );

  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMap, 'utf8'));
  assert.ok(sources.includes(resolve(ENTRY)), 'The source map does not list the bundled files');
  const tooling = toolingAmong(sources, process.cwd());
  assert.deepEqual(tooling, [], `The ${platform} bundle holds tooling:\n${tooling.join('\n')}`);

  hermesc('-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, script);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes(script)} of JavaScript, ${megabytes(bytecode)} of bytecode`,
  );
}
