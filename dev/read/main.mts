import {chromium, type Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {dirname, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';
import type {ReaderInput} from '../../src/entities/reading';
import type {RecognitionResult} from '../../src/shared/device';
import {chromiumOptions} from '../chromium';

type Case = {today: string; image?: string; text?: string} & Partial<RecognitionResult>;

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

async function recognize(page: Page, image: string): Promise<ReaderInput> {
  try {
    await page.setInputFiles('input', image);
    return await page.evaluate(() => window.reader.recognizeChosenFile());
  } catch (error) {
    console.error(`${image}: ${String(error).split('\n')[0]}`);
    return {lines: [], barcodes: []};
  }
}

const [casesFile] = process.argv.slice(2);
if (!casesFile) {
  console.error('Usage: npm run -s read -- CASES.json');
  process.exit(2);
}
const cases: Case[] = JSON.parse(await readFile(casesFile, 'utf8'));

const browser = await chromium.launch(chromiumOptions());
const server = await createServer({
  configFile: here('../vite.config.mts'),
  root: here('.'),
  cacheDir: here('../../node_modules/.vite/read'),
  logLevel: 'error',
  server: {port: 0, hmr: false, watch: null},
});
try {
  await server.listen();
  const page = await browser.newPage();
  page.on('pageerror', error => console.error(error));
  await page.goto(server.resolvedUrls!.local[0]!);
  for (const {today, image, text, lines = [], barcodes = []} of cases) {
    const given = typeof text === 'string' ? {text} : {lines, barcodes};
    const input = image ? await recognize(page, resolve(dirname(casesFile), image)) : given;
    const {isVoucher, readings} = await page.evaluate(
      asked => window.reader.readVouchers(asked.input, {today: asked.today}),
      {input, today},
    );
    const [first, ...further] = readings;
    const codes = readings.map(({barcodeValue}) => barcodeValue).filter(Boolean);
    console.log(JSON.stringify({isVoucher, ...first, codes, further}));
  }
} finally {
  await browser.close();
  await server.close();
}
