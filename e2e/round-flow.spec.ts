import { expect, test } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/controls/double-tap-guard';

import { doubleTap } from './support/actions';
import { DEVICES, openApp, waitUntilIdle } from './support/open-app';
import { parseTable } from '../test/support/create-situation';
import { createDraftRecord } from '../test/support/stored-records';

const STARTING_TABLE = '23468m359p235s13z; seat W; indicators 4s';

/** A tap is `{ name, role, isEdit }`; `isEdit` means that it adds one undo step. */
const createEditTap = (name, role = 'button') => ({ name, role, isEdit: true });
const createViewTap = (name, role = 'button') => ({ name, role, isEdit: false });
const createDiscardTap = (tileName) => createEditTap(new RegExp(`^Discard ${tileName},`));

/** Each step is a list of taps that ends on the turn view. An ordinary turn is two steps of one tap. */
// prettier-ignore
const ROUND_STEPS = [
  [createEditTap('Red dragon')], [createDiscardTap('West')],
  [createEditTap('9 sou')], [createDiscardTap('9 pin')],
  [createEditTap('7 man')], [createDiscardTap('9 sou')],
  [createEditTap('Green dragon')], [createDiscardTap('Green dragon')],
  [createViewTap(/^Right/), createViewTap('Melds', 'radio'), createEditTap('Green dragon'), createViewTap('Done')],
  [createEditTap('5 sou')], [createDiscardTap('Red dragon')],
  [createEditTap('White dragon')], [createDiscardTap('White dragon')],
  [createEditTap('7 pin')], [createEditTap('Discard East')],
  [
    createViewTap(/^Left/),
    createEditTap('Riichi', 'radio'),
    ...['North', '9 man', '1 sou', 'South', '2 man', '9 sou', '7 pin', 'East'].map((name) => createEditTap(name)),
    createViewTap('Done'),
  ],
  [createEditTap('North')], [createDiscardTap('North')],
  [createEditTap('4 sou')], [createEditTap('Riichi with 7 pin')],
  [createEditTap('9 man')],
  [createEditTap('1 pin')],
  [createEditTap('8 sou')],
];

function openHand(page, table) {
  const records = { draft: createDraftRecord(parseTable(table)) };
  return openApp(page, { path: '/hand', records }, { device: DEVICES.small });
}

function locateControl(page, { name, role = 'button' }) {
  return page.getByRole(role, { name, exact: true }).last();
}

function locateResult(page) {
  return page.getByTestId(/^(selected-plan|hand-summary)$/);
}

/** Fails if the control is not wholly visible, where Playwright would otherwise scroll to it. */
async function tapWithoutScrolling(page, tap) {
  await expect(locateControl(page, tap)).toBeInViewport({ ratio: 1 });
  await locateControl(page, tap).click();
  await waitUntilIdle(page, DOUBLE_TAP_INTERVAL_MS);
}

async function playStep(page, taps) {
  for (const tap of taps) await tapWithoutScrolling(page, tap);
  await expect(locateResult(page)).toBeInViewport({ ratio: 1 });
}

/** The screen's accessibility tree, once no result is pending. */
async function readScreen(page) {
  await expect(page.getByLabel('Calculating')).toHaveCount(0);
  await expect(page.getByLabel(/^Review this round, \d+ discards?$/)).toHaveCount(0);
  return page.locator('#root').ariaSnapshot();
}

test('a 12-turn round takes two taps a turn, without scrolling on a small phone', async ({ page }) => {
  await openHand(page, STARTING_TABLE);

  for (const taps of ROUND_STEPS) await playStep(page, taps);
  await expect(page.getByRole('button', { name: 'My discards: 12' })).toBeVisible();
  await tapWithoutScrolling(page, { name: '4 pin' });

  await expect(page.getByLabel('Tsumo · 5 han: 8,000, Mangan')).toBeInViewport({ ratio: 1 });
});

test('a restart after any step of the round shows the same screen', async ({ page }) => {
  await openHand(page, STARTING_TABLE);

  for (const taps of ROUND_STEPS) {
    await playStep(page, taps);
    const screenBeforeRestart = await readScreen(page);
    await page.reload();

    await expect.poll(() => readScreen(page)).toBe(screenBeforeRestart);
  }
});

test('Undo steps back through the whole round, even after a restart', async ({ page }) => {
  await openHand(page, STARTING_TABLE);
  const history = [];
  for (const taps of ROUND_STEPS) {
    history.unshift({
      screenBeforeStep: await readScreen(page),
      editCount: taps.filter(({ isEdit }) => isEdit).length,
    });
    await playStep(page, taps);
  }
  await page.reload();

  for (const { screenBeforeStep, editCount } of history) {
    await locateControl(page, { name: 'Undo' }).click({ clickCount: editCount });

    await expect.poll(() => readScreen(page)).toBe(screenBeforeStep);
  }
});

test('a pon is followed by its discard and can lead to a win', async ({ page }) => {
  await openHand(page, '234m45p2355s9m177z; seat W; turn 4');

  await tapWithoutScrolling(page, { name: 'Chi, pon or kan' });
  await locateControl(page, { name: /^Pon.* Red dragon$/ }).click();
  await waitUntilIdle(page, DOUBLE_TAP_INTERVAL_MS);
  await playStep(page, [createEditTap('Across')]);
  await playStep(page, [createDiscardTap('East'), createEditTap('4 sou'), createDiscardTap('9 man')]);
  await tapWithoutScrolling(page, { name: '6 pin' });

  await expect(page.getByLabel('Tsumo · 1 han 30 fu: 1,100')).toBeVisible();
});

/** Runs in the page. Stores the height of the next placeholder in `placeholderHeight`. */
function recordPlaceholderHeight() {
  new MutationObserver(() => {
    globalThis.placeholderHeight ??= document
      .querySelector('[aria-label=Calculating]')
      ?.getBoundingClientRect().height;
  }).observe(document.body, { subtree: true, childList: true });
}

for (const [stepName, table, tap] of [
  ['draw', '234678m357p2355s; turn 8; left riichi 7p', { name: '4 sou' }],
  ['discard', '234678m357p23455s; turn 9', createDiscardTap('7 pin')],
]) {
  test(`the placeholder after a ${stepName} has the height of the result`, async ({ page }) => {
    await openHand(page, table);
    await page.evaluate(recordPlaceholderHeight);

    await playStep(page, [tap]);

    const { height } = await locateResult(page).boundingBox();
    expect(await page.evaluate(() => globalThis.placeholderHeight)).toBeCloseTo(height, 0);
  });
}

test.describe('a double tap', () => {
  for (const keyName of ['1 man', '5 pin', 'South']) {
    test(`on the ${keyName} key draws without discarding`, async ({ page }) => {
      await openHand(page, `${STARTING_TABLE}; turn 3`);

      await doubleTap(page, locateControl(page, { name: keyName }));

      await expect(page.getByTestId('discard-tiles').getByRole('button')).toHaveCount(14);
    });
  }

  test('on a large tile discards without drawing', async ({ page }) => {
    await openHand(page, '234678m357p23455s; turn 3');

    await doubleTap(page, locateControl(page, createDiscardTap('7 pin')));

    await expect(page.getByTestId('hand-summary')).toBeVisible();
  });
});
