import { expect } from '@playwright/test';

import { createI18n } from '@/i18n/create-i18n';

import { emulateFontScale } from './emulate-font-scale';
import { createSettingsRecord, serializeRecords } from '../../test/support/stored-records';

export const DEVICES = {
  narrow: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  small: { width: 360, height: 640, insets: { top: 24, bottom: 24 } },
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

const sessionsByPage = new WeakMap();

export async function emulateDevice(page, { width, height, insets }) {
  if (!sessionsByPage.has(page)) sessionsByPage.set(page, await page.context().newCDPSession(page));
  await page.setViewportSize({ width, height });
  await sessionsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Resolves once the document has not changed for `idleMs`, counted from the next frame. */
export async function waitUntilIdle(page, idleMs = 200) {
  await page.evaluate(async (timeoutMs) => {
    await new Promise(requestAnimationFrame);
    const { promise, resolve } = Promise.withResolvers();
    let timeoutId = setTimeout(resolve, timeoutMs);
    const observer = new MutationObserver(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(resolve, timeoutMs);
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    await promise;
    observer.disconnect();
  }, idleMs);
}

/** Starts the app with the `path`, `records` and `faults` of `scene`. */
export async function openApp(
  page,
  scene,
  { device = DEVICES.regular, language = 'en', theme = 'light', fontScale = 1 } = {},
) {
  const settings = createSettingsRecord({ language, theme, ...scene.records?.settings });
  await emulateDevice(page, device);
  if (fontScale !== 1) await emulateFontScale(page, fontScale);
  // A static file of the same origin gives access to the storage before the app starts.
  if (page.url() === 'about:blank') await page.goto('/metadata.json');
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      for (const [key, text] of entries) localStorage.setItem(key, text);
    },
    serializeRecords({ ...scene.records, settings, faults: scene.faults ?? {} }),
  );

  await page.goto(scene.path ?? '/');
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  await waitUntilIdle(page);
}

/** Opens `scene`, runs its steps and asserts that it reached its state. */
export async function openScene(page, scene, options = {}) {
  const { t } = createI18n(options.language ?? 'en');
  await openApp(page, scene, options);
  await scene.runSteps?.(page, t);
  await expect(scene.locateState(page, t).filter({ visible: true }).first()).toBeVisible();
  await waitUntilIdle(page);
}
