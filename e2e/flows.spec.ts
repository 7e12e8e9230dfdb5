import { expect, test } from '@playwright/test';

import { dragFromCenter, fillField, swipeRowLeft, tapControl } from './support/actions';
import { DEVICES, openApp } from './support/open-app';
import { createDraftRecord, createSituationRecords } from '../test/support/stored-records';

function locateStepper(page, name) {
  return page.getByRole('slider', { name });
}

async function saveReloadAndReopen(page) {
  await openApp(page, {});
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

test('swiping and confirming deletes only that situation', async ({ page }) => {
  await openApp(page, { path: '/saved', records: { situations: createSituationRecords(3) } });

  await swipeRowLeft(page, 'Situation 1');
  await tapControl(page, 'Delete');
  await tapControl(page, 'Delete');

  await expect(page.getByText(/^Situation \d$/)).toHaveText(['Situation 2', 'Situation 0']);
});

test('dragging across the discard grid selects a cell, also after the tab was hidden', async ({ page }) => {
  await openApp(page, {});
  await tapControl(page, 'Settings', { role: 'tab' });
  await tapControl(page, 'Calculator', { role: 'tab' });

  await dragFromCenter(page, page.getByRole('button', { name: '1 discard', exact: true }), {
    deltaX: 84,
    deltaY: 30,
  });

  await expect(locateStepper(page, 'My discards')).toHaveText('10');
});

test('a long number grid shows its title and its value on the narrowest phone', async ({ page }) => {
  await openApp(page, {}, { device: DEVICES.narrow });

  await tapControl(page, 'Unseen tiles', { role: 'slider' });

  await expect(page.getByRole('heading', { name: 'Unseen tiles' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('122', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('holding a step button repeats up to the limit', async ({ page }) => {
  await openApp(page, { records: { draft: createDraftRecord({ discardCount: 12 }) } });

  await page.getByRole('button', { name: 'Increase My discards' }).hover();
  await page.mouse.down();

  await expect(locateStepper(page, 'My discards')).toHaveText('18');
});

test('a sheet applies a value and closes with Reduce Motion on', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, {});
  await tapControl(page, 'Winning tiles', { role: 'slider' });

  await page.getByLabel('12', { exact: true }).click();

  // The stepper is hidden from role queries until the sheet has closed.
  await expect(locateStepper(page, 'Winning tiles')).toHaveText('12');
});

test('the Undo toast leaves the action row uncovered on the narrowest phone', async ({ page }) => {
  await openApp(
    page,
    { records: { draft: createDraftRecord({ discardCount: 9 }) } },
    { device: DEVICES.narrow },
  );

  await tapControl(page, 'Reset');

  const toastBox = await page.getByTestId('toast').boundingBox();
  const buttonBox = await page.getByRole('button', { name: 'Calculate' }).boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
});

test('the toast after a load leaves the large number uncovered on the narrowest phone', async ({ page }) => {
  await openApp(
    page,
    { path: '/saved', records: { situations: createSituationRecords(1) } },
    { device: DEVICES.narrow },
  );

  await tapControl(page, 'Situation 0,');

  const toastBox = await page.getByTestId('toast').boundingBox();
  const numberBox = await page.getByLabel(/^Win rate if you push:/).boundingBox();
  expect(numberBox.x + numberBox.width).toBeLessThan(toastBox.x);
});

/** Runs in the page. Collects the text of `element` after every update in which its screen is shown. */
function recordShownTexts(element) {
  const texts = new Set();
  new MutationObserver(() => {
    if (element.closest('[aria-hidden=true], [inert]') === null) texts.add(element.textContent);
  }).observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  return texts;
}

test('a tab that was hidden during a load never shows the previous value', async ({ page }) => {
  await openApp(page, { records: { situations: createSituationRecords(1, { discardCount: 7 }) } });
  const stepper = await locateStepper(page, 'My discards').elementHandle();
  await tapControl(page, 'Saved', { role: 'tab' });
  const shownTexts = await stepper.evaluateHandle(recordShownTexts);

  await tapControl(page, 'Situation 0,');

  await expect(locateStepper(page, 'My discards')).toHaveText('7');
  expect(await shownTexts.evaluate((texts) => [...texts])).toEqual(['7']);
});
