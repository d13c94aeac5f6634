import englishUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import koreanUrl from '@tesseract.js-data/kor/4.0.0_best_int/kor.traineddata.gz?url';
import {createWorker, OEM, PSM, type Line, type Worker} from 'tesseract.js';
import corePath from 'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js?url';
import workerPath from 'tesseract.js/dist/worker.min.js?url';
import type {Gray} from './pixels';

const MODELS = {kor: koreanUrl, eng: englishUrl};

type Language = keyof typeof MODELS;

export interface Glyph {
  text: string;
  /** 100 plus five times the logarithm of its probability. */
  confidence: number;
  left: number;
  startsWord: boolean;
}

// One syllable that the model doesn't know scores near 0, which would sink its whole line.
const LOWEST_CONFIDENCE = 84;

const engines: Partial<Record<Language, Promise<Worker>>> = {};

async function start(language: Language): Promise<Worker> {
  const engine = await createWorker(language, OEM.LSTM_ONLY, {
    workerPath,
    corePath,
    langPath: new URL('.', new URL(MODELS[language], import.meta.url)).href,
    workerBlobURL: false,
    cacheMethod: 'none',
  });
  await engine.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return engine;
}

const engineFor = (language: Language) => (engines[language] ??= start(language));

export async function loadEngines(): Promise<void> {
  await Promise.all([engineFor('kor'), engineFor('eng')]);
}

/** Tesseract often sees a dot or a quote in the blank margin. */
const isPhantom = ({text, left}: Glyph) => left === 0 && !/[\p{L}\p{N}]/u.test(text);

/** Tesseract makes a word of almost every syllable; only the line's text has the true spaces. */
function glyphsOf(line: Line): Glyph[] {
  const spaced = line.text.match(/\s*\S/g) ?? [];
  return line.words
    .flatMap(word => word.symbols)
    .map(({text, confidence, bbox}, index) => ({
      text: text.replace('：', ':'),
      confidence: Math.max(confidence, LOWEST_CONFIDENCE),
      left: bbox.x0,
      startsWord: /^\s/.test(spaced[index] ?? ''),
    }));
}

export async function readGlyphs(
  {data, width, height}: Gray,
  language: Language,
): Promise<Glyph[]> {
  const engine = await engineFor(language);
  const graymap = new Blob([`P5 ${width} ${height} 255\n`, new Uint8Array(data)]);
  const {data: page} = await engine.recognize(graymap, {}, {text: false, blocks: true});
  return (page.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(glyphsOf)
    .filter(glyph => !isPhantom(glyph));
}
