import { expect, test } from '@playwright/test';

import { doubleTap, getCenter, tapControl, tapInQuickSuccession } from './support/actions';
import { openApp } from './support/open-app';
import { parseTable } from '../test/support/create-situation';
import { createDraftRecord, createSituationRecords } from '../test/support/stored-records';

const AT_DISCARD_9 = { records: { draft: createDraftRecord({ discardCount: 9 }) } };

function locateButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first();
}

function locateDiscardCount(page) {
  return page.getByRole('slider', { name: 'My discards' });
}

function listButtonLabels(page, pattern) {
  return page
    .getByRole('button', { name: pattern })
    .evaluateAll((buttons) => buttons.map(({ ariaLabel }) => ariaLabel));
}

test.describe('a double tap', () => {
  test('on a Saved row does not step the stepper that appears under it', async ({ page }) => {
    await openApp(page, { records: { situations: createSituationRecords(8, { discardCount: 5 }) } });
    const point = await getCenter(locateButton(page, 'Decrease My discards'));
    await tapControl(page, 'Saved', { role: 'tab' });

    await tapInQuickSuccession(page, [point, point]);

    await expect(locateDiscardCount(page)).toHaveText('5');
    await expect(locateButton(page, 'Undo')).toBeVisible();
  });

  test("on a call's Undo removes only that call", async ({ page }) => {
    await openApp(page, AT_DISCARD_9);
    await tapControl(page, 'Calls:');
    await tapControl(page, 'My kan');
    await tapControl(page, 'Opponent kan');
    await tapControl(page, 'My kan');

    await doubleTap(page, locateButton(page, 'Undo: Opponent kan'));

    expect(await listButtonLabels(page, /^Undo: /)).toEqual(['Undo: My kan', 'Undo: My kan']);
  });

  test('on an entered tile removes only that tile', async ({ page }) => {
    await openApp(page, { path: '/hand', records: { draft: createDraftRecord(parseTable('2334m')) } });

    await doubleTap(page, locateButton(page, 'Remove 3 man'));

    expect(await listButtonLabels(page, /^Remove /)).toEqual([
      'Remove 2 man',
      'Remove 3 man',
      'Remove 4 man',
    ]);
  });

  test('on Reset is undone by one Undo', async ({ page }) => {
    await openApp(page, AT_DISCARD_9);

    await doubleTap(page, locateButton(page, 'Reset'));
    await tapControl(page, 'Undo');

    await expect(locateDiscardCount(page)).toHaveText('9');
  });

  test('that opens a sheet does not close it through the backdrop', async ({ page }) => {
    await openApp(page, { path: '/settings' });

    await doubleTap(page, page.getByRole('slider', { name: 'Fold threshold' }));

    await expect(page.getByRole('heading', { name: 'Fold threshold' })).toBeInViewport();
  });

  test('on a step button steps twice', async ({ page }) => {
    await openApp(page, AT_DISCARD_9);

    await doubleTap(page, locateButton(page, 'Increase My discards'));

    await expect(locateDiscardCount(page)).toHaveText('11');
  });
});

test('fast taps on both sides of the edge between two tile keys all count', async ({ page }) => {
  await openApp(page, { path: '/hand' });
  const { x, y } = await locateButton(page, '2 man').boundingBox();

  await tapInQuickSuccession(
    page,
    [-6, -6, 3, -6].map((offset) => ({ x: x + offset, y: y + 20 })),
  );

  expect(await listButtonLabels(page, /^Remove /)).toHaveLength(4);
});

test('a later tap on the backdrop closes a sheet', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await tapControl(page, 'Fold threshold', { role: 'slider' });

  await page.mouse.click(200, 100);

  await expect(page.getByRole('heading', { name: 'Fold threshold' })).toBeHidden();
});
