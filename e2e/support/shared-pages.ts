import { test as baseTest } from '@playwright/test';

import { emulateFontScale } from './emulate-font-scale';

/**
 * `getSharedPage(fontScale)` returns a page that all tests of a worker share, so that Chromium compiles the
 * bundle once. `openApp` resets its storage and reloads it.
 */
export const test = baseTest.extend({
  getSharedPage: [
    async ({ browser }, provideFixture, { project }) => {
      const pagesByFontScale = new Map();
      await provideFixture(async (fontScale = 1) => {
        if (!pagesByFontScale.has(fontScale)) {
          const page = await browser.newPage({ ...project.use, reducedMotion: 'reduce' });
          if (fontScale !== 1) await emulateFontScale(page, fontScale);
          pagesByFontScale.set(fontScale, page);
        }
        return pagesByFontScale.get(fontScale);
      });
    },
    { scope: 'worker' },
  ],
});
