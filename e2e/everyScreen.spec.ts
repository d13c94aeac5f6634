import AxeBuilder from '@axe-core/playwright';
import {en} from '../src/shared/i18n/en';
import {ko} from '../src/shared/i18n/ko';
import {expect, test} from './app';
import {tour} from './tour';

// Long enough for a sheet or snackbar to come to rest.
const AT_REST_MS = 450;

/** Runs in the page: text cut off without an ellipsis, text over text, and small targets. */
function layoutFaults() {
  const shown = [...document.querySelectorAll('#phone *:not([inert] *)')];
  const texts = shown.filter(node => [...node.childNodes].some(child => child.nodeType === 3));
  const scrollerOf = (node, axis) =>
    node && (getComputedStyle(node)[axis] === 'auto' ? node : scrollerOf(node.parentElement, axis));
  const layerOf = node => node.closest('[role=status]') ?? scrollerOf(node, 'overflowY');
  const faults = [];

  for (const [index, text] of texts.entries()) {
    const box = text.getBoundingClientRect();
    const cut = text.scrollWidth > text.clientWidth + 1;
    const mayShorten = getComputedStyle(text).textOverflow === 'ellipsis' && text.tagName !== 'H1';
    const outside = box.right > innerWidth + 1 && !scrollerOf(text, 'overflowX');
    if (outside || (cut && !mayShorten)) faults.push(`clipped: ${text.textContent}`);

    for (const other of texts.slice(0, index)) {
      const {left, right, top, bottom} = other.getBoundingClientRect();
      const shared = Math.min(
        right - box.left,
        box.right - left,
        bottom - box.top,
        box.bottom - top,
      );
      if (shared > 1 && layerOf(text) === layerOf(other))
        faults.push(`overlap: ${text.textContent}`);
    }
  }
  for (const target of shown.filter(node =>
    node.matches('button, input, [role=tab], [role=radio], [role=switch]'),
  )) {
    const {width, height} = target.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.push(`small: ${target.ariaLabel}`);
  }
  return faults;
}

for (const colorScheme of ['light', 'dark']) {
  test(`every screen passes axe in the ${colorScheme} theme`, async ({app, page}) => {
    test.slow();
    await page.setViewportSize({width: 390, height: 844});
    await page.emulateMedia({colorScheme});
    await tour({app, page}, en, async place => {
      await page.waitForTimeout(AT_REST_MS);
      await page.screenshot({path: test.info().outputPath(`${place}.png`)});
      const {violations} = await new AxeBuilder({page})
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        // About scrolling with a desktop keyboard.
        .disableRules('scrollable-region-focusable')
        .analyze();
      expect
        .soft(
          violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`),
          place,
        )
        .toEqual([]);
    });
  });
}

for (const [locale, strings] of Object.entries({'en-US': en, 'ko-KR': ko})) {
  test.describe(locale, () => {
    test.use({locale, viewport: {width: 320, height: 568}});

    test('nothing is clipped, overlapping or too small to tap at 320 px', async ({app, page}) => {
      test.slow();
      await tour({app, page}, strings, async place => {
        await page.waitForTimeout(AT_REST_MS);
        await page.screenshot({path: test.info().outputPath(`${place}.png`)});
        expect.soft(await page.evaluate(layoutFaults), place).toEqual([]);
      });
    });
  });
}
