import { SCENES } from './scenes';
import { DEVICES, openScene } from './support/open-app';
import { test } from './support/shared-pages';

const VARIANTS = {
  light: { theme: 'light' },
  dark: { theme: 'dark' },
  'small-light': { device: DEVICES.small, theme: 'light' },
  'small-dark-ja': { device: DEVICES.small, theme: 'dark', language: 'ja' },
  'narrow-ko': { device: DEVICES.narrow, language: 'ko' },
  'tablet-zh': { device: DEVICES.tablet, language: 'zh-Hans' },
  'large-text': { fontScale: 2 },
};

for (const [variantName, { fontScale, ...options }] of Object.entries(VARIANTS)) {
  for (const [sceneName, scene] of Object.entries(SCENES)) {
    test(`${variantName}/${sceneName}`, async ({ getSharedPage }) => {
      const page = await getSharedPage(fontScale);
      await openScene(page, scene, options);
      // A phone draws no focus ring.
      await page.addStyleTag({ content: ':focus { outline: none }' });
      await page.screenshot({ path: `build/screenshots/${variantName}/${sceneName}.png` });
    });
  }
}
