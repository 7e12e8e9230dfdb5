import type { TFunction } from 'i18next';

import type { ParseError } from '@/domain/notation/parse-error';
import { formatInteger } from '@/i18n/format';

/** The properties of `error` fill the placeholders of the message for its code. */
export function formatParseError(t: TFunction, error: ParseError): string {
  if (error.code === 'tooLong')
    return t('notation.errors.tooLong', { maxLength: formatInteger(error.maxLength) });
  if (error.code === 'tooManyEntries') {
    return t('notation.errors.tooManyEntries', {
      list: t(`notation.lists.${error.list}`),
      maxCount: error.maxCount,
    });
  }
  return t(`notation.errors.${error.code}`, { replace: error, defaultValue: error.code });
}
