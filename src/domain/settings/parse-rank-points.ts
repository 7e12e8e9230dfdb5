import { type DecimalResult, parseDecimal } from './parse-decimal';

/** Reads the typed rank points of one place, such as `+15`, `−195` or `7,5 pt`. */
export function parseRankPoints(text: string): DecimalResult {
  return parseDecimal(text, { range: { min: -9999, max: 9999 }, unitPattern: /(pts?|[点點分점])$/i });
}
