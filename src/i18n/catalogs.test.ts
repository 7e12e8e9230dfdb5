import { CATALOGS, createI18n } from './create-i18n';

/** The sorted placeholders of every string in `node`, in the shape of `node`. */
function extractPlaceholders(node) {
  if (typeof node === 'string') return (node.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]));
}

describe('catalogs', () => {
  it.each(['ja', 'zh-Hans', 'zh-Hant', 'ko'])('%s has the keys and placeholders of English', (language) => {
    expect(extractPlaceholders(CATALOGS[language])).toEqual(extractPlaceholders(CATALOGS.en));
  });
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;

  beforeEach(() => {
    delete Intl.PluralRules;
  });

  afterEach(() => {
    Intl.PluralRules = PluralRules;
  });

  it.each([
    ['en', 1, '1 tile'],
    ['en', 2, '2 tiles'],
    ['ja', 1, '1枚'],
  ])('%s translates a count of %i', (language, count, expectedText) => {
    expect(createI18n(language).t('counts.tiles', { count })).toBe(expectedText);
  });
});
