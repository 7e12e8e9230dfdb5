import { createSituation } from '../../test/support/create-situation';
import { createDraftRecord } from '../../test/support/stored-records';
import { tapControl } from '../support/actions';
import type { Scenes } from '../support/scene';

const AGAINST_RIICHI = {
  discardCount: 9,
  counts: { winningTileCount: 6 },
  opponents: { left: { state: 'riichi' } },
};

const TEXT_SECTIONS = {
  'win-rate': 'winRate',
  'round-model': 'roundModel',
  hands: 'hands',
  surprises: 'surprises',
  accuracy: 'accuracy',
  limits: 'limits',
  glossary: 'glossary',
  privacy: 'privacy',
  credits: 'credits',
};

function createSectionScene(sectionName, textKey, overrides = AGAINST_RIICHI): Scenes[string] {
  return {
    path: '/about',
    records: { draft: createDraftRecord(createSituation(overrides)) },
    async runSteps(page, t) {
      const name = t(`about.${sectionName}.title`);
      await tapControl(page, name);
      await page.getByRole('button', { name, exact: true }).evaluate((element) => element.scrollIntoView());
    },
    locateState: (page, t) => page.getByText(t(textKey), { exact: true }),
  };
}

export const ABOUT_SCENES: Scenes = {
  about: { path: '/about', locateState: (page, t) => page.getByRole('heading', { name: t('about.title') }) },
  'about-formulas': createSectionScene('formulas', 'about.formulas.steps.net.text'),
  'about-formulas-iishanten': createSectionScene('formulas', 'about.formulas.steps.nextDraw.text', {
    ...AGAINST_RIICHI,
    counts: { mode: 'iishanten' },
    round: { wallOverride: 30 },
  }),
  ...Object.fromEntries(
    Object.entries(TEXT_SECTIONS).map(([sceneName, sectionName]) => [
      `about-${sceneName}`,
      createSectionScene(sectionName, `about.${sectionName}.entries.0.text`),
    ]),
  ),
};
