import {chromium, type Browser} from '@playwright/test';
import {fileURLToPath} from 'node:url';
import {build, preview} from 'vite';
import {chromiumOptions} from './chromium';

/** Makes a production build in build/`folder`, and serves it to a browser while `use` runs. */
export async function withBuiltPreview<Result>(
  {folder, root}: {folder: string; root?: string},
  use: (browser: Browser, url: string) => Promise<Result>,
): Promise<Result> {
  process.env.PREVIEW_FOLDER = folder;
  const configFile = fileURLToPath(new URL('vite.config.mts', import.meta.url));
  const config = {configFile, root, logLevel: 'warn'} as const;
  await build(config);
  const browser = await chromium.launch(chromiumOptions());
  const server = await preview({...config, preview: {port: 0}});
  try {
    return await use(browser, server.resolvedUrls!.local[0]!);
  } finally {
    await browser.close();
    await server.close();
  }
}

/** A phone-sized page with `count` sample vouchers. */
export async function openSamples(browser: Browser, url: string, count: number) {
  const page = await browser.newPage({
    viewport: {width: 390, height: 844},
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
  });
  await page.goto(`${url}?samples=${count}`);
  await page.getByRole('tablist').waitFor({timeout: 120_000});
  return page;
}
