import { expect, test } from '@playwright/test';

import { LANGUAGE_NAMES } from '@/i18n/languages';

import { SCENES } from './scenes';
import { compareWithYoga } from './support/compare-with-yoga';
import { findLayoutFaults } from './support/find-layout-faults';
import { DEVICES, emulateDevice, openScene, waitUntilIdle } from './support/open-app';

async function findFaultsOnDevices(page, deviceNames) {
  const faults = [];
  for (const deviceName of deviceNames) {
    await emulateDevice(page, DEVICES[deviceName]);
    await waitUntilIdle(page);
    const deviceFaults = [...(await page.evaluate(findLayoutFaults)), ...(await compareWithYoga(page))];
    faults.push(...deviceFaults.map((fault) => `${deviceName}: ${fault}`));
  }
  return faults;
}

/** Uses one page for all languages, so that Chromium compiles the bundle once. */
async function findFaultsInEveryLanguage(page, scene) {
  const faults = [];
  for (const language of Object.keys(LANGUAGE_NAMES)) {
    await openScene(page, scene, { language });
    const languageFaults = await findFaultsOnDevices(page, Object.keys(DEVICES));
    faults.push(...languageFaults.map((fault) => `${language}, ${fault}`));
  }
  return faults;
}

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`${sceneName} fits every device in every language`, async ({ page }) => {
    expect(await findFaultsInEveryLanguage(page, scene)).toEqual([]);
  });

  // English has the longest words and Japanese the widest labels.
  for (const language of ['en', 'ja']) {
    test(`${sceneName} fits at 200% text in ${language}`, async ({ page }) => {
      await openScene(page, scene, { language, fontScale: 2 });

      expect(await findFaultsOnDevices(page, ['regular', 'narrow'])).toEqual([]);
    });
  }
}

for (const language of Object.keys(LANGUAGE_NAMES)) {
  for (const sceneName of [
    'calculator-fresh',
    'calculator-fold',
    'calculator-iishanten',
    'calculator-target',
  ]) {
    test(`${sceneName} does not scroll at 390 × 844 in ${language}`, async ({ page }) => {
      await openScene(page, SCENES[sceneName], { language });

      const overflowHeight = await page
        .getByTestId('calculator-controls')
        .evaluate((element) => element.scrollHeight - element.clientHeight);

      expect(overflowHeight).toBe(0);
    });
  }
}

for (const deviceName of ['small', 'narrow']) {
  test(`the result, both main steppers and Calculate are visible together on a ${deviceName} phone`, async ({
    page,
  }) => {
    await openScene(page, SCENES['calculator-push'], { device: DEVICES[deviceName] });

    await expect(page.getByLabel('Net win rate: 60.0%')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('slider', { name: 'Winning tiles' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('slider', { name: 'My discards' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Calculate' })).toBeInViewport({ ratio: 1 });
  });
}

test.describe('the layout checks', () => {
  test('report a text that leaves its container', async ({ page }) => {
    await page.setContent('<div id="root"><div style="height: 5px"><div>Tenpai</div></div></div>');

    expect(await page.evaluate(findLayoutFaults)).toEqual(['Text "Tenpai" overflows vertically']);
  });

  test('report a container that only Yoga stretches', async ({ page }) => {
    await page.goto('/metadata.json');
    await page.setContent(`<style>div { display: flex; align-items: center }</style>
      <div id="root"><div aria-label="Stepper"><div style="flex-grow: 1; width: 50px; height: 44px"></div></div></div>`);

    expect(await compareWithYoga(page)).toContainEqual(
      expect.stringMatching(/^"Stepper" is 1280 × 44 in Yoga and 50 × 44/),
    );
  });

  test('report a tile key outside the window', async ({ page }) => {
    await page.setContent(`<div id="root"><div data-testid="tile-keyboard">
      <div role="button" aria-label="East" style="margin-left: -20px"></div></div></div>`);

    expect(await page.evaluate(findLayoutFaults)).toEqual(['Control "East" overflows horizontally']);
  });

  test('report an undersized control', async ({ page }) => {
    await page.setContent(
      '<div id="root"><div role="button" aria-label="Undo" style="width: 44px; height: 40px"></div></div>',
    );

    expect(await page.evaluate(findLayoutFaults)).toEqual(['Control "Undo" is only 44.0 × 40.0']);
  });
});
