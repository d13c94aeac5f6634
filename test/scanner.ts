import {readFileSync} from 'node:fs';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import {SYMBOLOGIES} from '../src/shared/device/recognizer';

prepareZXingModule({
  overrides: {wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'))},
});

/** Reads a PNG as a till's scanner would, and answers in the app's terms. */
export async function scan(png) {
  const [found] = await readBarcodes(new Uint8Array(png), {
    textMode: 'Plain',
    maxNumberOfSymbols: 1,
  });
  if (!found) return null;
  const {format, text: value, symbologyIdentifier, extra} = found;
  if (symbologyIdentifier === ']C1') return {format: 'GS1_128', value};
  // Some scanners type out the mark that names a character set.
  if (found.hasECI) return null;
  if (format === 'UPCE') return {format: 'UPC_E', value: JSON.parse(extra).UPCE};
  if (/EAN13|UPCA/.test(format) && value.startsWith('0'))
    return {format: 'UPC_A', value: value.slice(1)};
  return {
    format: SYMBOLOGIES.find(name => format.toUpperCase().startsWith(name.replace('_', ''))),
    value,
  };
}
