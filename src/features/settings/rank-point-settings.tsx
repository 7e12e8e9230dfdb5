import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findRankPointPreset,
  RANK_POINT_PRESETS,
  type RankPointPreset,
} from '@/domain/placement/rank-point-presets';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { SwitchRow } from '@/ui/controls/switch-row';
import { Card, Divider } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/layout/stack';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { RankPointFields } from './rank-point-fields';
import { useGameRules } from './use-game-rules';

export const RankPointSettings = observer(function RankPointSettings() {
  const { t } = useTranslation();
  const [rules, updateRules] = useGameRules();
  // The fields are uncontrolled, so a preset remounts them with its values.
  const [fieldsKey, setFieldsKey] = useState(0);
  const selectedPreset = findRankPointPreset(rules);

  function applyPreset({ rankPoints, isScoreCounted }: RankPointPreset) {
    updateRules({ rankPoints, isScoreCounted });
    setFieldsKey(fieldsKey + 1);
  }

  return (
    <Section title={t('gameSettings.rankPoints')} caption={t('gameSettings.rankPointsCaption')}>
      <Card isPadded>
        <RankPointFields
          key={fieldsKey}
          rankPoints={rules.rankPoints}
          onChange={(rankPoints) => updateRules({ rankPoints })}
        />
        <SwitchRow
          label={t('gameSettings.scoreCounts')}
          caption={t('gameSettings.scoreCountsCaption')}
          isOn={rules.isScoreCounted}
          onChange={(isScoreCounted) => updateRules({ isScoreCounted })}
        />
      </Card>
      <Card accessibilityRole="radiogroup" accessibilityLabel={t('gameSettings.presetList')}>
        {RANK_POINT_PRESETS.map((preset, index) => (
          <Fragment key={preset.id}>
            {index > 0 && <Divider />}
            <PresetRow preset={preset} isSelected={preset === selectedPreset} onSelect={applyPreset} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
});

type PresetRowProps = {
  preset: RankPointPreset;
  isSelected: boolean;
  onSelect: (preset: RankPointPreset) => void;
};

function PresetRow({ preset, isSelected, onSelect }: PresetRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`gameSettings.presets.${preset.id}.name`);
  const detail = t(`gameSettings.presets.${preset.id}.detail`);
  return (
    <Pressable
      accessibilityRole="radio"
      accessibilityLabel={`${name}, ${detail}`}
      accessibilityState={{ checked: isSelected }}
      style={[styles.preset, isSelected && styles.selectedPreset]}
      onPress={() => onSelect(preset)}
    >
      <Row isFlexible canWrap style={styles.presetText}>
        <Text weight="semibold" color={isSelected ? 'primary' : 'text'}>
          {name}
        </Text>
        <Text size="caption" color="textMuted">
          {detail}
        </Text>
      </Row>
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'primary' : 'textMuted'} />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  preset: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 5,
  },
  selectedPreset: { backgroundColor: colors.primaryContainer },
  presetText: { rowGap: 0 },
}));
