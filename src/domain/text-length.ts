export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** A code point has 1 or 2 UTF-16 units, so `text.length` decides most cases without counting. */
export function exceedsLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return false;
  return text.length > 2 * maxLength || countCodePoints(text) > maxLength;
}
