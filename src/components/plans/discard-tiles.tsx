import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { doNothing } from 'remeda';

import type { HandAdvice } from '@/domain/advice/hand-advice';
import type { Hand } from '@/domain/tiles/hand';
import { sortTiles, type Tile as TileValue } from '@/domain/tiles/tile';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { useStableCallback } from '@/ui/controls/use-stable-callback';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { RADII, TONES } from '@/ui/theme/theme';
import { createStylesHook, useColors } from '@/ui/theme/themed-styles';

import { joinFacts } from './format-plan';
import { formatRisk, getRiskTone } from './format-risk';
import { getTileName, Tile } from '../tile';
import { TileRow } from '../tile-row';

const MAX_COLUMN_COUNT = 7;
/** The width of the longest risk, "20%+", at 100% text size. */
const MIN_COLUMN_WIDTH = 37;
const COLUMN_GAP = 5;
const TILE_ASPECT_RATIOS = { compact: 1.24, regular: 1.34 };
const MELD_TILE_SCALE = 0.55;

type DiscardTilesProps = {
  hand: Pick<Hand, 'concealedTiles' | 'melds'>;
  /** `null` while it is being calculated. */
  advice: HandAdvice | null;
  selectedTile: TileValue | null;
  /** All tiles by default. */
  legalTiles?: readonly TileValue[];
  /** Without it, the tiles are pictures. */
  onDiscard?: (tile: TileValue) => void;
};

/** A 14-tile hand as large tiles, each over its deal-in risk. The best discard has a check mark. */
export function DiscardTiles({ hand, advice, selectedTile, legalTiles, onDiscard }: DiscardTilesProps) {
  const styles = useStyles();
  const { contentWidth, isCompact, textScale } = useWindowLayout();
  const discardTile = useStableCallback(onDiscard ?? doNothing());

  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(contentWidth / (MIN_COLUMN_WIDTH * textScale)));
  const columnWidth = getColumnWidth(contentWidth, columnCount);
  const width = getColumnWidth(contentWidth, MAX_COLUMN_COUNT);
  const height = Math.round(width * TILE_ASPECT_RATIOS[isCompact ? 'compact' : 'regular']);
  const tiles = sortTiles(hand.concealedTiles);
  const bestTile = advice?.plans[0]?.discardTile;
  return (
    <View
      testID="discard-tiles"
      style={[styles.grid, { width: columnCount * (columnWidth + COLUMN_GAP) - COLUMN_GAP }]}
    >
      {tiles.map((tile, index) => {
        const isLastCopy = tiles[index + 1] !== tile;
        return (
          <DiscardTile
            key={index}
            tile={tile}
            columnWidth={columnWidth}
            width={width}
            height={height}
            risk={advice?.tileRisks.find((risk) => risk.tile === tile)?.dealInProbability}
            isBest={isLastCopy && tile === bestTile}
            isSelected={isLastCopy && tile === selectedTile}
            isDisabled={legalTiles?.includes(tile) === false}
            onPress={onDiscard && discardTile}
          />
        );
      })}
      {hand.melds.map((meld, index) => (
        <View key={`meld ${index}`} style={[styles.meld, { height }]}>
          <TileRow
            tiles={meld.tiles}
            tileWidth={width * MELD_TILE_SCALE}
            isClosedKan={meld.kind === 'closedKan'}
          />
        </View>
      ))}
    </View>
  );
}

function getColumnWidth(totalWidth: number, columnCount: number): number {
  return Math.floor((totalWidth - (columnCount - 1) * COLUMN_GAP) / columnCount);
}

type DiscardTileProps = {
  tile: TileValue;
  /** Exceeds `width` at large text sizes. */
  columnWidth: number;
  width: number;
  height: number;
  risk: number | undefined;
  isBest: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: ((tile: TileValue) => void) | undefined;
};

const DiscardTile = memo(function DiscardTile(props: DiscardTileProps) {
  const { tile, columnWidth, width, height, risk, isBest, isSelected, isDisabled, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();

  const name = getTileName(t, tile);
  const tone = TONES[risk === undefined ? 'muted' : getRiskTone(risk)];
  const accessibilityLabel = joinFacts(
    [
      onPress ? t('plans.discard', { name }) : name,
      risk !== undefined && `${t('plans.risk')} ${formatRisk(risk)}`,
      isBest && t('plans.best'),
    ],
    ', ',
  );
  const content = (
    <>
      <Tile tile={tile} width={width} height={height} />
      {isSelected && (
        <View style={[styles.ring, { width: width + 4, height: height + 4, borderRadius: width * 0.2 }]} />
      )}
      <Text
        size="footnote"
        weight="bold"
        color={tone.text}
        align="center"
        style={[styles.risk, { backgroundColor: colors[tone.background] }]}
      >
        {risk === undefined ? '\u00A0' : formatRisk(risk)}
      </Text>
      {isBest && (
        <View style={styles.bestMark}>
          <Icon icon={Check} size={12} color="onPrimary" />
        </View>
      )}
    </>
  );

  if (onPress === undefined) {
    return (
      <View
        accessible
        accessibilityLabel={accessibilityLabel}
        style={[styles.column, { width: columnWidth }]}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      isDisabled={isDisabled}
      isRepeatable={false}
      needsOffscreenAlphaCompositing
      style={[styles.column, { width: columnWidth }]}
      onPress={() => onPress(tile)}
    >
      {content}
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center', columnGap: COLUMN_GAP, rowGap: 6 },
  column: { minWidth: 0, alignItems: 'center' },
  ring: { position: 'absolute', top: -2, borderWidth: 3, borderColor: colors.primary },
  risk: { alignSelf: 'stretch', marginTop: 3, paddingVertical: 1, overflow: 'hidden', borderRadius: 9 },
  bestMark: {
    position: 'absolute',
    top: -5,
    left: -5,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  meld: { justifyContent: 'flex-end', marginLeft: 2 },
}));
