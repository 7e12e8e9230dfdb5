import type { TFunction } from 'i18next';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDoraTile } from '@/domain/scoring/dora';
import { MAX_DORA_INDICATOR_COUNT } from '@/domain/situation/input-ranges';
import type { Situation } from '@/domain/situation/situation';
import { listExhaustedTiles } from '@/domain/situation/visible-tiles';
import type { Tile as TileValue } from '@/domain/tiles/tile';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Card } from '@/ui/layout/card';
import { Row } from '@/ui/layout/stack';
import { useCloseSheet } from '@/ui/sheet/sheet-context';

import { getTileName, Tile, TileSlot } from './tile';
import { TileKeyboard } from './tile-keyboard';

const INDICATOR_WIDTH = 28;
const DORA_WIDTH = 22;

export function formatDoraPair(t: TFunction, indicator: TileValue): string {
  return t('round.dora.pair', {
    indicator: getTileName(t, indicator),
    dora: getTileName(t, getDoraTile(indicator)),
  });
}

/** An indicator and its dora. The parent is labelled with `formatDoraPair`. */
export function DoraPair({ indicator }: { indicator: TileValue }) {
  return (
    <Row gap={2}>
      <Tile tile={indicator} width={INDICATOR_WIDTH} />
      <Icon icon={ArrowRight} size={12} color="textMuted" />
      <Tile tile={getDoraTile(indicator)} width={DORA_WIDTH} />
    </Row>
  );
}

type DoraIndicatorPickerProps = {
  situation: Situation;
  onAdd: (indicator: TileValue) => void;
  onRemove: (index: number) => void;
};

/** The content of a sheet that edits the indicators. Adding one closes the sheet. */
export function DoraIndicatorPicker({ situation, onAdd, onRemove }: DoraIndicatorPickerProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const indicators = situation.round.doraIndicators;
  const isFull = indicators.length >= MAX_DORA_INDICATOR_COUNT;
  const exhaustedTiles = listExhaustedTiles(situation);
  return (
    <>
      <Card isPadded>
        <Row canWrap style={styles.pairs}>
          {indicators.map((indicator, index) => (
            <Pressable
              key={index}
              accessibilityLabel={t('tiles.remove', { name: formatDoraPair(t, indicator) })}
              isRepeatable={false}
              style={styles.pair}
              onPress={() => onRemove(index)}
            >
              <DoraPair indicator={indicator} />
            </Pressable>
          ))}
          {!isFull && <TileSlot width={INDICATOR_WIDTH} variant="next" />}
        </Row>
        <Text size="caption" color="textMuted">
          {t(isFull ? 'round.dora.full' : 'round.dora.prompt')}
        </Text>
      </Card>
      <TileKeyboard
        canEnterTile={(tile) => !isFull && !exhaustedTiles.includes(tile)}
        canRemove={indicators.length > 0}
        isRepeatable={false}
        onEnterTile={(tile) => {
          onAdd(tile);
          closeSheet();
        }}
        onRemove={() => onRemove(indicators.length - 1)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pairs: { minHeight: 44, columnGap: 14, rowGap: 0 },
  pair: { justifyContent: 'center' },
});
