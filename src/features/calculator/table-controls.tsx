import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { range } from 'remeda';

import { OPPONENT_POSITIONS, isDealerSeat } from '@/domain/rules/seats';
import { INPUT_RANGES } from '@/domain/situation/input-ranges';
import { MODES } from '@/domain/situation/manual-counts';
import { DEFAULT_INPUTS } from '@/domain/situation/situation-inputs';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { Card } from '@/ui/layout/card';
import { Row } from '@/ui/layout/stack';
import { SCREEN_PADDING } from '@/ui/theme/theme';

import { CallsChip } from './calls-chip';
import { OpponentChip } from './opponent-chip';

const SEAT_ROLES = ['dealer', 'nonDealer'] as const;
const REQUIRED_TILE_COUNTS = range(
  INPUT_RANGES.requiredTileCount.min,
  INPUT_RANGES.requiredTileCount.max + 1,
);

/** Mode, opponents, seat and calls. */
export const TableControls = observer(function TableControls() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  const { mode, seat } = calculator.fields;
  return (
    <>
      <SegmentedControl
        label={t('calculator.mode')}
        values={MODES}
        selectedValue={mode}
        getValueLabel={(value) => t(`modes.${value}`)}
        onChange={(value) => calculator.updateInputs({ mode: value })}
      />
      {mode === 'target' ? (
        <RequiredTileCountControl />
      ) : (
        <Row gap={6} canWrap style={styles.stretch}>
          {OPPONENT_POSITIONS.map((position) => (
            <OpponentChip key={position} position={position} />
          ))}
        </Row>
      )}
      <Row gap={6} canWrap style={styles.stretch}>
        <SegmentedControl
          label={t('calculator.seat')}
          values={SEAT_ROLES}
          selectedValue={isDealerSeat(seat) ? 'dealer' : 'nonDealer'}
          getValueLabel={(role) => t(`calculator.${role}`)}
          isContentSized
          onChange={(role) =>
            calculator.updateInputs({ seat: role === 'dealer' ? 'east' : DEFAULT_INPUTS.seat })
          }
        />
        <CallsChip />
      </Row>
    </>
  );
});

const RequiredTileCountControl = observer(function RequiredTileCountControl() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  return (
    <Card style={styles.requiredCard}>
      <Row isSpread canWrap>
        <Text weight="semibold">{t('calculator.requiredTiles')}</Text>
        <SegmentedControl
          label={t('calculator.requiredTiles')}
          values={REQUIRED_TILE_COUNTS}
          selectedValue={calculator.fields.requiredTileCount}
          getValueLabel={String}
          isContentSized
          onChange={(requiredTileCount) => calculator.updateInputs({ requiredTileCount })}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  stretch: { alignItems: 'stretch' },
  requiredCard: { padding: 3, paddingLeft: SCREEN_PADDING },
});
