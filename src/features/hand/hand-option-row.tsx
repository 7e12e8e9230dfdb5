import type { TFunction } from 'i18next';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getTileName, Tile } from '@/components/tile';
import type { HandOption } from '@/domain/hand/rank-hand-options';
import { getTileKind } from '@/domain/tiles/tile';
import { formatPercent } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Column, Row } from '@/ui/layout/stack';
import { createStylesHook } from '@/ui/theme/themed-styles';

/** The ranking value, then the values that explain it. */
function formatOptionValues(t: TFunction, option: HandOption): string[] {
  const { winProbability, liveTileCount, finalWaitTileCount } = option;
  return [
    ...(winProbability === null ? [] : [formatPercent(winProbability)]),
    t('counts.tiles', { count: liveTileCount }),
    ...(finalWaitTileCount === null
      ? []
      : [t('hand.finalWait', { tileCount: finalWaitTileCount.toFixed(1) })]),
  ];
}

function formatSpokenLabel(t: TFunction, option: HandOption): string {
  return [
    ...(option.discardTile === null ? [] : [t('hand.discard', { name: getTileName(t, option.discardTile) })]),
    ...formatOptionValues(t, option),
    ...(option.isFuriten ? [t('hand.furiten')] : []),
    ...option.acceptedTiles.map(
      ({ tileIndex, liveCount }) => `${getTileName(t, getTileKind(tileIndex))} × ${liveCount}`,
    ),
  ].join(', ');
}

export const HandOptionRow = memo(function HandOptionRow({
  option,
  isSelected,
}: {
  option: HandOption;
  isSelected: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { handEditor } = useStores();
  const [rankingValue, ...otherValues] = formatOptionValues(t, option);
  return (
    <Pressable
      accessibilityRole="radio"
      accessibilityLabel={formatSpokenLabel(t, option)}
      accessibilityState={{ checked: isSelected }}
      style={[styles.row, isSelected && styles.selected]}
      onPress={() => handEditor.selectOption(option)}
    >
      {option.discardTile !== null && (
        <Row gap={6}>
          <Tile tile={option.discardTile} width={32} />
          <Icon
            icon={isSelected ? CircleCheck : ArrowRight}
            size={16}
            color={isSelected ? 'primary' : 'textMuted'}
          />
        </Row>
      )}
      <Row isFlexible canWrap gap={3}>
        {option.acceptedTiles.map(({ tileIndex, liveCount }) => (
          <Column key={tileIndex} gap={0}>
            <Tile tile={getTileKind(tileIndex)} width={25} />
            <Text
              size="footnote"
              weight="semibold"
              color={liveCount === 0 ? 'danger' : 'textMuted'}
              align="center"
            >
              {liveCount}
            </Text>
          </Column>
        ))}
      </Row>
      <Column gap={0} style={styles.values}>
        <Text size="subtitle" weight="bold" color={isSelected ? 'primary' : 'text'}>
          {rankingValue}
        </Text>
        {otherValues.map((value) => (
          <Text key={value} size="caption" color="textMuted" align="right">
            {value}
          </Text>
        ))}
        {option.isFuriten && <Tag label={t('hand.furiten')} tone="danger" />}
      </Column>
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 6,
  },
  selected: { backgroundColor: colors.primaryContainer },
  values: { maxWidth: '55%', alignItems: 'flex-end' },
}));
