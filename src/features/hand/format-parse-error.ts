import type { TFunction } from 'i18next';

import type { ParseError } from '@/domain/notation/parse-hand';

/** The properties of `error` fill the placeholders of the message for its code. */
export function formatParseError(t: TFunction, error: ParseError): string {
  return t(`notation.errors.${error.code}`, { replace: error, defaultValue: error.code });
}
