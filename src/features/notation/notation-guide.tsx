import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { entries } from 'remeda';

import { FIELD_EXAMPLES } from '@/domain/notation/field-names';
import { LabelWithCaption } from '@/ui/content/label-with-caption';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';

const FORM_EXAMPLES = {
  mpsz: '234m 406p 77z',
  suitFirst: 'm234 p406 z77',
  drawnTile: '3578899m 234789p + 6m',
  melds: '[345p] [777z] (2222m)',
  meldList: '234688m 34s # 6666P 234p',
  markedMelds: 'p11s23345666,m4-56',
  honors: '東南西北白發中',
  print: '二三四④⑤⑥789',
  unicode: '🀇🀈🀉',
  link: 'tenhou.net/2/?q=234m…',
};

const FIELD_GROUPS = {
  round: ['round', 'seat', 'turn'],
  dora: ['indicators'],
  counters: ['honba', 'sticks', 'wall'],
  player: ['discards', 'seen', 'riichi'],
  riichi: ['left'],
  melds: ['right'],
  scores: ['scores'],
} as const;

/** An example of each form of a hand and of the common fields. */
export const NotationGuide = memo(function NotationGuide() {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('notation.formsTitle')}>
        <Card isPadded>
          {entries(FORM_EXAMPLES).map(([form, example]) => (
            <LabelWithCaption key={form} label={example} caption={t(`notation.forms.${form}`)} />
          ))}
        </Card>
      </Section>
      <Section title={t('notation.fieldsTitle')}>
        <Card isPadded>
          {entries(FIELD_GROUPS).map(([group, names]) => (
            <LabelWithCaption
              key={group}
              label={names.map((name) => FIELD_EXAMPLES[name]).join('; ')}
              caption={t(`notation.fields.${group}`)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
});
