import type { Locale } from 'expo-localization';

/** Each language in its own words. */
export const LANGUAGE_NAMES = {
  en: 'English',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ko: '한국어',
};

export type Language = keyof typeof LANGUAGE_NAMES;

type SystemLocale = Pick<Locale, 'languageTag'>;

const TRADITIONAL_CHINESE_SUBTAGS = ['Hant', 'TW', 'HK', 'MO'];

function matchLanguage({ languageTag }: SystemLocale): Language | undefined {
  const [languageCode, ...subtags] = languageTag.split('-');
  if (languageCode === 'en' || languageCode === 'ja' || languageCode === 'ko') return languageCode;
  if (languageCode !== 'zh') return undefined;
  if (subtags.includes('Hans')) return 'zh-Hans';
  return subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag)) ? 'zh-Hant' : 'zh-Hans';
}

/** The first supported language among the system's preferred `locales`, otherwise English. */
export function selectSystemLanguage(locales: readonly SystemLocale[]): Language {
  return locales.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}

/** Whether `language` is written with the characters on the tiles, so that tiles need no label. */
export function usesHanCharacters(language: Language): boolean {
  return language !== 'en' && language !== 'ko';
}
