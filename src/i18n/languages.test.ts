import { selectSystemLanguage } from './languages';

describe('selectSystemLanguage', () => {
  it.each([
    [['ja-JP'], 'ja'],
    [['zh-CN'], 'zh-Hans'],
    [['zh-TW'], 'zh-Hant'],
    [['zh-HK'], 'zh-Hant'],
    [['zh-Hant-US'], 'zh-Hant'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['fr-FR', 'ko-KR'], 'ko'],
    [['fr-FR'], 'en'],
  ])('maps %j to %s', (languageTags, expectedLanguage) => {
    expect(selectSystemLanguage(languageTags.map((languageTag) => ({ languageTag })))).toBe(expectedLanguage);
  });
});
