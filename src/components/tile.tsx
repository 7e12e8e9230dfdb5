import type { TFunction } from 'i18next';
import { memo } from 'react';
import { Image, type StyleProp, View, type ViewStyle } from 'react-native';

import { getTileRank, getTileSuit, isRedFive, type Tile as TileValue } from '@/domain/tiles/tile';
import { Text } from '@/ui/content/text';
import { usePreferences } from '@/ui/theme/preferences';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { TILE_IMAGES } from './tile-images';

/** In rank order. */
const HONORS = [
  { name: 'east', cornerLabel: 'E' },
  { name: 'south', cornerLabel: 'S' },
  { name: 'west', cornerLabel: 'W' },
  { name: 'north', cornerLabel: 'N' },
  { name: 'white', cornerLabel: 'Wh' },
  { name: 'green', cornerLabel: 'G' },
  { name: 'red', cornerLabel: 'R' },
] as const;

export const TILE_HEIGHT_RATIO = 1.4;
const CORNER_RADIUS_RATIO = 0.16;
/** On a narrower tile, the corner label would cover the picture. */
const MIN_LABELLED_WIDTH = 17;
const OUTLINE_WIDTH = 0.5;

function getHonor(tile: TileValue): (typeof HONORS)[number] {
  const honor = HONORS[getTileRank(tile) - 1];
  if (honor === undefined) throw new RangeError(`tile must be 1z to 7z, received "${tile}"`);
  return honor;
}

/** The name of `tile` for screen readers. */
export function getTileName(t: TFunction, tile: TileValue): string {
  const suit = getTileSuit(tile);
  if (suit === 'z') return t(`tiles.honors.${getHonor(tile).name}`);
  const name = t(`tiles.suits.${suit}`, { rank: getTileRank(tile) });
  return isRedFive(tile) ? t('tiles.redFive', { name }) : name;
}

export function getCornerLabel(tile: TileValue): string {
  return getTileSuit(tile) === 'z' ? getHonor(tile).cornerLabel : String(getTileRank(tile));
}

type TileProps = {
  tile: TileValue;
  width: number;
  height?: number;
  /** Omits the corner label. */
  isDecorative?: boolean;
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A tile picture, hidden from screen readers; its parent is labelled with `getTileName`. */
export const Tile = memo(function Tile({
  tile,
  width,
  height = width * TILE_HEIGHT_RATIO,
  isDecorative,
  isDimmed,
  style,
}: TileProps) {
  const styles = useStyles();
  const hasLabel = usePreferences().showTileLabels && !isDecorative && width >= MIN_LABELLED_WIDTH;
  const edgeHeight = Math.max(2, Math.round(width * 0.07));
  const faceHeight = height - edgeHeight - OUTLINE_WIDTH;
  const labelSize = Math.max(8, Math.round(width * 0.26));
  const imageWidth = (width - 2 * OUTLINE_WIDTH) * (hasLabel ? 0.88 : 1);
  const imageHeight = hasLabel ? Math.min(faceHeight * 0.94, width * 1.36 - labelSize) : faceHeight;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        getTileShape(width, height),
        { borderBottomWidth: edgeHeight },
        isDimmed && styles.dimmed,
        style,
      ]}
    >
      <Image
        source={TILE_IMAGES[tile]}
        resizeMode="contain"
        fadeDuration={0}
        style={{ width: imageWidth, height: imageHeight }}
      />
      {hasLabel && (
        // The label is part of the picture, so it scales with the tile and not with the text size.
        <Text
          allowFontScaling={false}
          weight="bold"
          color="tileText"
          style={[styles.label, { fontSize: labelSize, lineHeight: labelSize + 2 }]}
        >
          {getCornerLabel(tile)}
        </Text>
      )}
    </View>
  );
});

/** A face-down tile, as at both ends of a closed kan. */
export function TileBack({ width }: { width: number }) {
  return <View style={[useStyles().back, getTileShape(width)]} />;
}

type TileSlotProps = {
  width: number;
  /** `next` marks where the next entered tile goes; `pending` stands for a tile on the result card. */
  variant: 'next' | 'empty' | 'pending';
};

/** The space of a missing tile. */
export const TileSlot = memo(function TileSlot({ width, variant }: TileSlotProps) {
  return <View style={[useStyles()[variant], getTileShape(width)]} />;
});

function getTileShape(width: number, height = width * TILE_HEIGHT_RATIO): ViewStyle {
  return { width, height, borderRadius: width * CORNER_RADIUS_RATIO };
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    justifyContent: 'flex-end',
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.tileOutline,
    borderBottomColor: colors.tileEdge,
    backgroundColor: colors.tileFace,
  },
  label: { position: 'absolute', top: 0, right: '7%' },
  dimmed: { opacity: 0.45 },
  back: { backgroundColor: colors.tileEdge },
  next: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.primary },
  empty: { backgroundColor: colors.surfaceVariant },
  pending: { backgroundColor: colors.resultTrack },
}));
