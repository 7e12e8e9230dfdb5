import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/controls/double-tap-guard';

import { waitUntilIdle } from './open-app';

/** Taps the control named `name`, or else the first whose name contains it. */
export async function tapControl(page, name, { role = 'button', holdMs = 0 } = {}) {
  const exactMatches = page.getByRole(role, { name, exact: true });
  const matches = (await exactMatches.count()) > 0 ? exactMatches : page.getByRole(role, { name });
  await matches.first().click({ delay: holdMs });
  await waitUntilIdle(page, DOUBLE_TAP_INTERVAL_MS);
}

export async function fillField(page, name, text) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function getCenter(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps `points` 200 ms apart on a paused page clock, so that the interval does not depend on CPU load. */
export async function tapInQuickSuccession(page, points) {
  await page.clock.pauseAt(Date.now() + 5000);
  for (const { x, y } of points) {
    await page.mouse.click(x, y);
    // React renders between the steps.
    for (let stepIndex = 0; stepIndex < 10; stepIndex += 1) await page.clock.runFor(20);
  }
  await page.clock.resume();
  await waitUntilIdle(page, DOUBLE_TAP_INTERVAL_MS);
}

/** Taps the center of `locator` twice, whatever lies there after the first tap. */
export async function doubleTap(page, locator) {
  const point = await getCenter(locator);
  await tapInQuickSuccession(page, [point, point]);
}

export async function dragFromCenter(page, locator, { deltaX, deltaY = 0 }) {
  const { x, y } = await getCenter(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 12 });
  await page.mouse.up();
  await waitUntilIdle(page);
}

export async function swipeRowLeft(page, name) {
  await dragFromCenter(page, page.getByText(name, { exact: true }), { deltaX: -70 });
}
