import { type DecimalResult, parseDecimal } from './parse-decimal';
import { COEFFICIENT_SCALE } from '../odds/coefficients';

/** Reads a typed percentage such as `3.5` or `3,5%` as a coefficient (0.035). */
export function parseCoefficient(text: string): DecimalResult {
  const result = parseDecimal(text, { range: { min: 0, max: 100 }, unitPattern: /%$/ });
  return result.ok ? { ok: true, value: Math.round(result.value * 10) / COEFFICIENT_SCALE } : result;
}
