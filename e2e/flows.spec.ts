import { expect, test } from '@playwright/test';

import { SCENES } from './scenes';
import { dragFromCenter, fillField, swipeRowLeft, tapControl } from './support/actions';
import { openScene } from './support/open-app';

async function saveReloadAndReopen(page) {
  await openScene(page, {});
  await tapControl(page, '10 discards');
  await tapControl(page, 'Save');
  await fillField(page, 'Name', 'Test A');
  await tapControl(page, 'Save');
  await tapControl(page, 'Calculator', { role: 'tab' });
  await tapControl(page, 'Reset');
  await page.reload();
  await tapControl(page, 'Saved', { role: 'tab' });
  await tapControl(page, 'Test A,');
}

test('a saved situation reopens after a reload', async ({ page }) => {
  await saveReloadAndReopen(page);

  await expect(page.getByLabel('Tsumo: 30.5%')).toBeVisible();
});

test('no request leaves the origin of the app', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => origins.add(new URL(socket.url()).origin));

  await saveReloadAndReopen(page);

  expect([...origins]).toEqual([baseURL]);
});

test('swiping and confirming deletes a situation', async ({ page }) => {
  await openScene(page, { path: '/save' });
  await fillField(page, 'Name', 'Test A');
  await tapControl(page, 'Save');

  await swipeRowLeft(page, 'Test A');
  await tapControl(page, 'Delete');
  await tapControl(page, 'Delete');

  await expect(page.getByText('No saved situations yet')).toBeVisible();
});

test('dragging across the discard grid selects the cell under the pointer', async ({ page }) => {
  await openScene(page, {});

  await dragFromCenter(page, page.getByRole('button', { name: '1 discard', exact: true }), {
    deltaX: 84,
    deltaY: 30,
  });

  await expect(page.getByRole('slider', { name: 'My discards' })).toHaveText('10');
});

test('a long number grid opens at the current value', async ({ page }) => {
  await openScene(page, {});

  await tapControl(page, 'Unseen tiles', { role: 'slider' });

  await expect(page.getByLabel('122', { exact: true })).toBeInViewport();
});

test('holding a step button repeats up to the limit', async ({ page }) => {
  await openScene(page, SCENES['calculator-fold']);

  await page.getByRole('button', { name: 'Increase My discards' }).hover();
  await page.mouse.down();

  await expect(page.getByRole('slider', { name: 'My discards' })).toHaveText('18');
});

test('a sheet opens, applies a value and closes with Reduce Motion on', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openScene(page, SCENES['sheet-number-grid']);

  await page.getByLabel('12', { exact: true }).click();

  await expect(page.getByRole('button', { name: 'Done' })).toBeHidden();

  await expect(page.getByRole('slider', { name: 'Winning tiles' })).toHaveText('12');
});
