import { COEFFICIENT_SCALE } from '../odds/coefficients';

const MAX_TEXT_LENGTH = 20;

export type CoefficientError = 'notANumber' | 'outOfRange' | 'tooManyDecimals';

type ParseResult = { ok: true; coefficient: number } | { ok: false; error: CoefficientError };

/** Reads a typed percentage such as `3.5`, `3,5`, `３．５` or `3.5%` as a coefficient (0.035). */
export function parseCoefficient(text: string): ParseResult {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, error: 'notANumber' };

  const numberText = text
    // Only full-width forms: NFKC on the whole text would read `3²` as 32.
    .replace(/[！-～]/g, (character) => character.normalize('NFKC'))
    .replace(/[,、。]/g, '.')
    .replace(/%\s*$/, '')
    .trim();
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(numberText)) return { ok: false, error: 'notANumber' };

  const percent = Number(numberText);
  if (numberText.startsWith('-') || percent > 100) return { ok: false, error: 'outOfRange' };
  // `3.50` is exact. Three decimals are refused even as zeros, because `1,000` may mean one thousand.
  if (/\.\d([1-9]|\d\d)/.test(numberText)) return { ok: false, error: 'tooManyDecimals' };
  return { ok: true, coefficient: Math.round(percent * 10) / COEFFICIENT_SCALE };
}
