import { createInstance, type i18n } from 'i18next';
import { useTranslation } from 'react-i18next';

import { en } from './catalogs/en';
import { ja } from './catalogs/ja';
import { ko } from './catalogs/ko';
import type { Translated } from './catalogs/translated';
import { zhHans } from './catalogs/zh-hans';
import { zhHant } from './catalogs/zh-hant';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const CATALOGS: Record<Language, Translated<typeof en>> = {
  en,
  ja,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  ko,
};

/** A ready instance for one language. Changing the language means providing another instance. */
export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    resources: { [language]: { translation: CATALOGS[language] } },
    initAsync: false,
    // React Native renders strings as plain text, so HTML escapes would be visible.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
