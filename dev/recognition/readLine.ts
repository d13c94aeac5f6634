import type {FoundLine} from './findLines';
import {lineImage} from './lineImage';
import {readGlyphs, type Glyph} from './tesseract';

const confidenceOf = (glyphs: Glyph[]) =>
  glyphs.reduce((sum, {confidence}) => sum + confidence, 0) / (glyphs.length || 1);

export async function readLine(line: FoundLine) {
  const image = lineImage(line, {height: 40, stretch: 1, margin: 4, gamma: 1});
  const [korean, english] = await Promise.all([readGlyphs(image, 'kor'), readGlyphs(image, 'eng')]);
  const glyphs = confidenceOf(english) > confidenceOf(korean) ? english : korean;
  const text = glyphs.map(glyph => (glyph.startsWord ? ' ' : '') + glyph.text).join('');
  return {text: text.trim(), confidence: confidenceOf(glyphs), frame: line.frame};
}
