import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { range } from 'remeda';

import { setCounts } from '@/domain/situation/commands/calculator';
import { INPUT_RANGES } from '@/domain/situation/input-ranges';
import { MODES } from '@/domain/situation/manual-counts';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { Row } from '@/ui/layout/stack';
import { SCREEN_PADDING } from '@/ui/theme/theme';

import { OpponentChips } from './opponent-chips';

const REQUIRED_TILE_COUNTS = range(
  INPUT_RANGES.requiredTileCount.min,
  INPUT_RANGES.requiredTileCount.max + 1,
);

/** A linked hand that no mode describes selects none. */
export const ModeSwitch = observer(function ModeSwitch() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  return (
    <SegmentedControl
      label={t('calculator.mode')}
      values={MODES}
      selectedValue={calculator.resultKind === calculator.mode ? calculator.mode : null}
      getValueLabel={(mode) => t(`modes.${mode}`)}
      onChange={(mode) => calculator.changeMode(mode)}
    />
  );
});

/** Opponents do not affect Tile target, so its required count takes their row. */
export const OpponentsOrRequiredCount = observer(function OpponentsOrRequiredCount() {
  return useStores().calculator.resultKind === 'target' ? <RequiredCountControl /> : <OpponentChips />;
});

const RequiredCountControl = observer(function RequiredCountControl() {
  const { t } = useTranslation();
  const { draft } = useStores();
  return (
    <Row justify="space-between" canWrap style={styles.requiredCount}>
      <Text weight="semibold">{t('calculator.requiredTiles')}</Text>
      <SegmentedControl
        label={t('calculator.requiredTiles')}
        values={REQUIRED_TILE_COUNTS}
        selectedValue={draft.fields.counts.requiredTileCount}
        getValueLabel={String}
        isContentSized
        onChange={(requiredTileCount) => draft.applyCommand(setCounts, { requiredTileCount })}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ requiredCount: { paddingLeft: SCREEN_PADDING } });
