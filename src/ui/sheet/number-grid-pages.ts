import { range as createRange } from 'remeda';

/** Both limits are inclusive. */
export type IntegerRange = { min: number; max: number };

/** Six rows of six cells fit the smallest supported phone without scrolling. */
const MAX_PAGE_SIZE = 36;
const PAGE_STEP = 30;

/** The numbers of `range` in pages that start at multiples of `PAGE_STEP`; a short remainder joins the last one. */
export function splitIntoPages({ min, max }: IntegerRange): number[][] {
  if (max - min < MAX_PAGE_SIZE) return [createRange(min, max + 1)];
  const nextPageMin = (Math.floor(min / PAGE_STEP) + 1) * PAGE_STEP;
  return [createRange(min, nextPageMin), ...splitIntoPages({ min: nextPageMin, max })];
}
