import { expect, test } from '@playwright/test';

import { LANGUAGE_NAMES } from '@/i18n/languages';

import { CALCULATOR_SCENES } from './scenes/calculator';
import { tapControl } from './support/actions';
import { DEVICES, openScene } from './support/open-app';

const FULLY_VISIBLE = { ratio: 1 };

function listWidths(locator) {
  return locator.evaluateAll((elements) =>
    elements.map((element) => Math.round(element.getBoundingClientRect().width)),
  );
}

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test(`the modes and the controls of a first answer need no scrolling on the ${deviceName} device`, async ({
    page,
  }) => {
    await openScene(page, CALCULATOR_SCENES['calculator-fresh'], { device });

    await expect(page.getByRole('radiogroup', { name: 'Mode' })).toBeInViewport(FULLY_VISIBLE);
    await expect(page.getByLabel('Left: Normal')).toBeInViewport(FULLY_VISIBLE);
    await expect(page.getByLabel('Increase Winning tiles')).toBeInViewport(FULLY_VISIBLE);
    await expect(page.getByLabel('9 discards')).toBeInViewport(FULLY_VISIBLE);
    await expect(page.getByLabel('Avg. deal-in')).toBeInViewport(FULLY_VISIBLE);
  });
}

test('the modes are visible at 200% text on the narrow device', async ({ page }) => {
  await openScene(page, CALCULATOR_SCENES['calculator-fresh'], { device: DEVICES.narrow, fontScale: 2 });

  await expect(page.getByRole('radiogroup', { name: 'Mode' })).toBeInViewport(FULLY_VISIBLE);
});

for (const language of Object.keys(LANGUAGE_NAMES)) {
  test(`the Calculator does not scroll at 390 × 844 in ${language}`, async ({ page }) => {
    await openScene(page, CALCULATOR_SCENES['calculator-fold'], { language });

    const overflowHeight = await page
      .getByTestId('calculator-controls')
      .evaluate((element) => element.scrollHeight - element.clientHeight);

    expect(overflowHeight).toBe(0);
  });
}

for (const deviceName of ['narrow', 'small']) {
  test(`a discard cell is at least 24 points wide on the ${deviceName} device`, async ({ page }) => {
    await openScene(page, CALCULATOR_SCENES['calculator-fresh'], { device: DEVICES[deviceName] });

    const { width } = await page.getByLabel('9 discards').boundingBox();

    expect(width).toBeGreaterThanOrEqual(24);
  });
}

test('opponent chips in different states have equal widths', async ({ page }) => {
  await openScene(page, CALCULATOR_SCENES['calculator-fold']);

  expect(await listWidths(page.getByLabel(/^(Left|Across|Right)/))).toEqual([117, 117, 117]);
});

test('a tap at the position of Calculate does not undo a Reset', async ({ page }) => {
  await openScene(page, CALCULATOR_SCENES['calculator-push']);
  const { x, y, width, height } = await page.getByRole('button', { name: 'Calculate' }).boundingBox();
  await tapControl(page, 'Reset');

  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(page.getByRole('slider', { name: 'My discards' })).toHaveText('0');
});

for (const language of ['ja', 'zh-Hans', 'ko']) {
  test(`Trend’s ${language} headers wrap only at their own line break on the narrow device`, async ({
    page,
  }) => {
    await openScene(page, CALCULATOR_SCENES['trend-fold'], { language, device: DEVICES.narrow });

    const lineCounts = await page
      .getByTestId('trend-table-header')
      .locator('> *')
      .evaluateAll((cells) =>
        cells.map((cell) => cell.offsetHeight / parseFloat(getComputedStyle(cell).lineHeight)),
      );

    expect(lineCounts).toEqual([1, 2, 1, 1, 1, 1]);
  });
}
