import { expect, test } from '@playwright/test';

import { compareWithYoga } from './support/compare-with-yoga';
import { findLayoutFaults } from './support/find-layout-faults';

test.describe('the layout checks', () => {
  test('report a text that leaves its container', async ({ page }) => {
    await page.setContent('<div id="root"><div style="height: 5px"><div>Tenpai</div></div></div>');

    expect(await page.evaluate(findLayoutFaults)).toEqual(['Text "Tenpai" overflows vertically']);
  });

  test('report a container that only Yoga stretches', async ({ page }) => {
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
