import AxeBuilder from '@axe-core/playwright';
import {en} from '../../src/shared/i18n/en';
import {ko} from '../../src/shared/i18n/ko';
import {expect, test} from '../app';
import {layoutFaults} from './layoutFaults';

// Long enough for a sheet or snackbar to come to rest.
const AT_REST_MS = 450;
const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};

const VARIANTS = {
  'en light': {locale: 'en-US', colorScheme: 'light', viewport: PHONE, axe: true},
  'ko dark': {locale: 'ko-KR', colorScheme: 'dark', viewport: PHONE, axe: true},
  'en dark small': {locale: 'en-US', colorScheme: 'dark', viewport: SMALL_PHONE},
  'ko light small': {locale: 'ko-KR', colorScheme: 'light', viewport: SMALL_PHONE},
  'en large text': {locale: 'en-US', colorScheme: 'dark', viewport: PHONE, textScale: 1.5},
  'ko largest text': {locale: 'ko-KR', colorScheme: 'light', viewport: PHONE, textScale: 2},
};

async function accessFaults(page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // About scrolling with a desktop keyboard.
    .disableRules('scrollable-region-focusable')
    // The page has no frames, and the default mode opens a second page for each run.
    .setLegacyMode()
    .analyze();
  return violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`);
}

export const starting = text => new RegExp(`^${text}`);

/** Walks through one area's screens in every variant. Each stop is checked and photographed. */
export function tour(area, walk) {
  for (const [variant, {axe, ...options}] of Object.entries(VARIANTS)) {
    test.describe(variant, () => {
      // A snackbar caught while it fades in would fail the contrast check.
      test.use({...options, contextOptions: {reducedMotion: 'reduce'}});
      test(`tour of ${area}`, async ({app, page}) => {
        const t = options.locale === 'ko-KR' ? ko : en;
        async function inspect(place) {
          await page.waitForTimeout(AT_REST_MS);
          await page.screenshot({path: `build/tour/${variant}/${area} - ${place}.png`});
          expect.soft(await page.evaluate(layoutFaults), place).toEqual([]);
          if (axe) expect.soft(await accessFaults(page), place).toEqual([]);
        }
        async function visit(place, name, role) {
          await app.control(name, role).first().click();
          await inspect(place);
        }
        async function see(place, text) {
          await expect(app.text(text).first()).toBeVisible();
          await inspect(place);
        }
        await walk({app, page, t, inspect, visit, see});
      });
    });
  }
}
