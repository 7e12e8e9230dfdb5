/** Every record starts with this text. It cannot occur inside a JSON string, where quotes are escaped. */
const RECORD_PREFIX = '{"schemaVersion":';
/** Every record ends with this field, so damage to a record's prefix does not affect the record before it. */
const RECORD_SUFFIX_PATTERN = /"updatedAt":"[^"]*"\}/g;

/** Splits the text of a record array that is not valid JSON, so that each record can be parsed separately. */
export function splitRecords(text: string): string[] {
  return text
    .replaceAll(RECORD_PREFIX, `\n${RECORD_PREFIX}`)
    .replace(RECORD_SUFFIX_PATTERN, '$&\n')
    .split('\n')
    .filter((line) => line.startsWith(RECORD_PREFIX))
    .map((line) => line.slice(0, line.lastIndexOf('}') + 1));
}
