import type {TextLine} from '../../src/shared/device';
import {findLines} from './findLines';
import {readLine} from './readLine';

export async function readLines(photo: ImageBitmap): Promise<TextLine[]> {
  const lines = await Promise.all(findLines(photo, 0).map(readLine));
  return lines.map(({text, frame}) => ({text, frame}));
}
