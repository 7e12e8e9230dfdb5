import { expect } from '@playwright/test';

import { LANGUAGE_NAMES } from '@/i18n/languages';

import { SCENES } from './scenes';
import { compareWithYoga } from './support/compare-with-yoga';
import { findLayoutFaults } from './support/find-layout-faults';
import { DEVICES, emulateDevice, openScene, waitUntilIdle } from './support/open-app';
import { test } from './support/shared-pages';

/** English has the longest words, and a layout that fits the narrowest phone rarely fails on a wider one. */
const BASIC_VARIANTS = [
  { language: 'en', fontScale: 1, deviceNames: ['narrow'] },
  { language: 'en', fontScale: 2, deviceNames: ['narrow'] },
];

const ALL_VARIANTS = [
  ...Object.keys(LANGUAGE_NAMES).map((language) => ({
    language,
    fontScale: 1,
    deviceNames: Object.keys(DEVICES),
  })),
  // Japanese has the widest labels.
  ...['en', 'ja'].map((language) => ({ language, fontScale: 2, deviceNames: ['narrow', 'regular'] })),
];

async function findFaultsOnDevices(page, deviceNames) {
  const faults = [];
  for (const deviceName of deviceNames) {
    if (page.viewportSize().width !== DEVICES[deviceName].width) {
      await emulateDevice(page, DEVICES[deviceName]);
      await waitUntilIdle(page);
    }
    const deviceFaults = [...(await page.evaluate(findLayoutFaults)), ...(await compareWithYoga(page))];
    faults.push(...deviceFaults.map((fault) => `${deviceName}: ${fault}`));
  }
  return faults;
}

for (const [sceneName, scene] of Object.entries(SCENES)) {
  const variants = scene.isDense || process.env.ALL_VARIANTS ? ALL_VARIANTS : BASIC_VARIANTS;
  for (const { language, fontScale, deviceNames } of variants) {
    test(`${sceneName} fits in ${language} at ${fontScale * 100}% text`, async ({ getSharedPage }) => {
      const page = await getSharedPage(fontScale);
      await openScene(page, scene, { language, device: DEVICES[deviceNames[0]] });

      expect(await findFaultsOnDevices(page, deviceNames)).toEqual([]);
    });
  }
}
