import type {ScannedBarcode} from '../shared/device';

/** How the readers spell the FNC1 that begins a GS1-128 code: ML Kit's way, and Apple's. */
const GS1_MARKS = [']C1', '\x1d'];

/** Every reader on a phone reports GS1-128 as Code 128. */
export function tellGs1Apart(code: ScannedBarcode, flaggedAsGs1 = false): ScannedBarcode {
  const mark = GS1_MARKS.find(each => code.value.startsWith(each)) ?? '';
  if (code.format !== 'CODE128' || !(mark || flaggedAsGs1)) return code;
  return {...code, format: 'GS1_128', value: code.value.slice(mark.length)};
}
