import { expect, test } from '@playwright/test';

import { SCENES } from './scenes';
import { doubleTap, dragFromCenter, tapControl } from './support/actions';
import { DEVICES, openApp, openScene } from './support/open-app';
import { parseTable } from '../test/support/create-situation';
import { createSituationRecords } from '../test/support/stored-records';

const LONG_LIST = {
  path: '/saved',
  records: { situations: createSituationRecords(40, { discardCount: 9 }) },
};

test('a new record is on screen although the list was scrolled', async ({ page }) => {
  await page.clock.setSystemTime('2030-01-01');
  await openApp(page, LONG_LIST);
  await page.getByText('Situation 38').hover();
  await page.mouse.wheel(0, 1500);
  await expect(page.getByText('Situation 39')).not.toBeInViewport();

  await tapControl(page, 'Calculator', { role: 'tab' });
  await tapControl(page, 'Save');
  await tapControl(page, 'Save');

  await expect(page.getByTestId('saved-list').getByText('Tenpai · 0 discards · 4 tiles')).toBeInViewport();
});

test('a double tap on a row leaves Undo available', async ({ page }) => {
  await openApp(page, LONG_LIST);

  await doubleTap(page, page.getByText('Situation 35'));

  await expect(page.getByTestId('toast').getByRole('button', { name: 'Undo' })).toBeVisible();
});

test('a short drag on a row does not load it', async ({ page }) => {
  await openApp(page, LONG_LIST);

  await dragFromCenter(page, page.getByText('Situation 39'), { deltaX: -25 });

  await expect(page.getByRole('heading', { name: 'Saved' })).toBeVisible();
});

test('a long note leaves Delete on screen in the row menu', async ({ page }) => {
  await openScene(page, SCENES['saved-menu-longest'], { device: DEVICES.narrow });

  await expect(page.getByRole('button', { name: 'Delete' })).toBeInViewport({ ratio: 1 });
});

test('a hand gets its rates once it is scrolled into view', async ({ page }) => {
  const situations = createSituationRecords(40, parseTable('234678m35p23455s; turn 8'));
  await openApp(page, { path: '/saved', records: { situations } });

  await page.getByText('Situation 38').hover();
  await page.mouse.wheel(0, 600);

  await expect(page.getByRole('button', { name: /^Situation 33, Win rate \d/ })).toBeInViewport();
});
