import { mapValues, once } from 'remeda';

import { type Language, LANGUAGE_NAMES } from './languages';

const POINT_ROUNDING_UNIT = 50;

// Every supported language writes 1,234.5, so numbers need no locale.
const integerFormat = new Intl.NumberFormat('en-US');

const dateFormatGetters = mapValues(LANGUAGE_NAMES, (_name, language) =>
  once(() => new Intl.DateTimeFormat(language, { year: 'numeric', month: 'short', day: 'numeric' })),
);

/** `probability` in percent with one decimal and no sign: 0.469 gives `46.9`. */
export function formatPercentNumber(probability: number): string {
  return (Math.round(probability * 1000) / 10).toFixed(1);
}

export function formatPercent(probability: number): string {
  return `${formatPercentNumber(probability)}%`;
}

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Rounds to a multiple of 50, with halves away from 0. */
export function roundPoints(points: number): number {
  return Math.sign(points) * Math.round(Math.abs(points) / POINT_ROUNDING_UNIT) * POINT_ROUNDING_UNIT;
}

/** The magnitude of expected `points`, rounded to 50. */
export function formatPoints(points: number): string {
  return formatInteger(roundPoints(Math.abs(points)));
}

/** Expected `points` with a sign, unless they round to 0. */
export function formatSignedPoints(points: number): string {
  const magnitude = formatPoints(points);
  if (magnitude === '0') return magnitude;
  return `${points > 0 ? '+' : '−'}${magnitude}`;
}

export function formatDate(timestamp: string, language: Language): string {
  return dateFormatGetters[language]().format(new Date(timestamp));
}
