import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { GAME_ENDINGS, GAME_LENGTHS } from '@/domain/rules/game-rules';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { SwitchRow } from '@/ui/controls/switch-row';
import { Card, Divider } from '@/ui/layout/card';
import { FormScrollView } from '@/ui/layout/form-scroll-view';
import { StackHeader } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';

import { RankPointSettings } from './rank-point-settings';
import { useGameRules } from './use-game-rules';

export function GameSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('gameSettings.title')} />
      <FormScrollView>
        <RuleSettings />
        <RankPointSettings />
      </FormScrollView>
    </Screen>
  );
}

const RuleSettings = observer(function RuleSettings() {
  const { t } = useTranslation();
  const [rules, updateRules] = useGameRules();
  return (
    <>
      <Card isPadded>
        <SwitchRow
          label={t('gameSettings.redFives')}
          caption={t('gameSettings.redFivesCaption')}
          isOn={rules.hasRedFives}
          onChange={(hasRedFives) => updateRules({ hasRedFives })}
        />
        <Divider />
        <SwitchRow
          label={t('gameSettings.openTanyao')}
          caption={t('gameSettings.openTanyaoCaption')}
          isOn={rules.allowsOpenTanyao}
          onChange={(allowsOpenTanyao) => updateRules({ allowsOpenTanyao })}
        />
      </Card>
      <Section title={t('gameSettings.length')}>
        <SegmentedControl
          label={t('gameSettings.length')}
          values={GAME_LENGTHS}
          selectedValue={rules.length}
          getValueLabel={(length) => t(`gameSettings.lengths.${length}`)}
          onChange={(length) => updateRules({ length })}
        />
      </Section>
      <Section title={t('gameSettings.ending')} caption={t(`gameSettings.endingCaptions.${rules.ending}`)}>
        <SegmentedControl
          label={t('gameSettings.ending')}
          values={GAME_ENDINGS}
          selectedValue={rules.ending}
          getValueLabel={(ending) => t(`gameSettings.endings.${ending}`)}
          onChange={(ending) => updateRules({ ending })}
        />
      </Section>
    </>
  );
});
