const MAX_TEXT_LENGTH = 20;

export type DecimalError = 'notANumber' | 'outOfRange' | 'tooManyDecimals';
export type DecimalResult = { ok: true; value: number } | { ok: false; error: DecimalError };

type DecimalFormat = {
  /** Inclusive. */
  range: { min: number; max: number };
  /** Matches the unit that may follow the number. */
  unitPattern: RegExp;
};

function normalizeNumberText(text: string, unitPattern: RegExp): string {
  return (
    text
      // Only full-width forms: NFKC on the whole text would read `3²` as 32.
      .replace(/[！-～]/g, (character) => character.normalize('NFKC'))
      .trim()
      .replace(unitPattern, '')
      .trimEnd()
      // A Japanese keyboard types `ー` for the minus key, and score sheets mark negative values with a triangle.
      .replace(/^[-−‐–—ー▲△]\s*/, '-')
      .replace(/^\+\s*/, '')
      .replace(/^(-?[1-9]\d{0,2}),(\d{3})(?!\d)/, '$1$2')
      .replace(/[,、。]/g, '.')
  );
}

/** Reads a typed number with at most one decimal, such as `3.5`, `3,5`, `３．５`, `−15` or `1,000`. */
export function parseDecimal(text: string, { range, unitPattern }: DecimalFormat): DecimalResult {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, error: 'notANumber' };

  const numberText = normalizeNumberText(text, unitPattern);
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(numberText)) return { ok: false, error: 'notANumber' };

  // Adding 0 turns −0 into 0.
  const value = Number(numberText) + 0;
  if (value < range.min || value > range.max) return { ok: false, error: 'outOfRange' };
  // `3.50` is exact. Three decimals are rejected even as zeros, because `1.000` may mean one thousand.
  if (/\.\d([1-9]|\d\d)/.test(numberText)) return { ok: false, error: 'tooManyDecimals' };
  return { ok: true, value };
}
