/* eslint-disable @typescript-eslint/no-deprecated -- On Image and Text, x and y are SVG geometry, not the deprecated transform props. */
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Image, Path, Text } from 'react-native-svg';
import { sumBy } from 'remeda';

import { getCornerLabel } from '@/components/tile';
import { TILE_IMAGES } from '@/components/tile-images';
import { formatTileNames } from '@/components/tile-row';
import type { Hand } from '@/domain/tiles/hand';
import { sortTiles, type Tile } from '@/domain/tiles/tile';
import { usePreferences } from '@/ui/theme/preferences';
import { FONT_FAMILY, FONT_WEIGHTS } from '@/ui/theme/theme';
import { useColors } from '@/ui/theme/themed-styles';

/** Lengths in view box units. */
const TILE_WIDTH = 22;
const TILE_HEIGHT = 31;
const FACE_HEIGHT = 29;
const TILE_PITCH = TILE_WIDTH + 1;
const MELD_GAP = 4;
const CORNER_RADIUS = 3.5;
const LABEL_SIZE = 8;
/** 14 tiles and the gaps of two melds; a wider hand is scaled down. */
const MIN_VIEW_BOX_WIDTH = 14 * TILE_PITCH + 2 * MELD_GAP;

type PlacedTile = { tile: Tile; x: number; isFaceUp: boolean };

function layOutTiles({ concealedTiles, melds }: Hand): PlacedTile[] {
  const groups = [{ kind: null, tiles: sortTiles(concealedTiles) }, ...melds];
  return groups
    .flatMap(({ kind, tiles }, groupIndex) =>
      tiles.map((tile, index) => ({
        tile,
        groupIndex,
        isFaceUp: kind !== 'closedKan' || (index > 0 && index < tiles.length - 1),
      })),
    )
    .map(({ groupIndex, ...placedTile }, index) => ({
      ...placedTile,
      x: index * TILE_PITCH + groupIndex * MELD_GAP,
    }));
}

/** One rounded rectangle of `height` for each of `tiles`. */
function createTilePath(tiles: PlacedTile[], height: number): string {
  const radius = CORNER_RADIUS;
  const innerWidth = TILE_WIDTH - 2 * radius;
  const innerHeight = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  const outline = [
    `h${innerWidth} ${arc} ${radius} ${radius}`,
    `v${innerHeight} ${arc} -${radius} ${radius}`,
    `h-${innerWidth} ${arc} -${radius} -${radius}`,
    `v-${innerHeight} ${arc} ${radius} -${radius}z`,
  ].join(' ');
  return tiles.map(({ x }) => `M${x + radius} 0 ${outline}`).join(' ');
}

/** The approximate advance of `character` at `LABEL_SIZE`. */
function getGlyphWidth(character: string): number {
  return character === 'W' ? 7.5 : 5.2;
}

/** The characters of a tile's corner label, aligned to its right edge. */
function layOutLabel({ tile, x }: PlacedTile): { character: string; x: number }[] {
  const characters = Array.from(getCornerLabel(tile));
  return characters.map((character, index) => ({
    character,
    x: x + TILE_WIDTH - 1.2 - sumBy(characters.slice(index), getGlyphWidth),
  }));
}

/** A hand as one drawing that fills its parent's width. A list row with 14 `Tile`s renders five times as many components. */
export const HandPicture = memo(function HandPicture({ hand }: { hand: Hand }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { showTileLabels } = usePreferences();

  const tiles = layOutTiles(hand);
  const faceUpTiles = tiles.filter(({ isFaceUp }) => isFaceUp);
  const glyphs = showTileLabels ? faceUpTiles.flatMap(layOutLabel) : [];
  const width = Math.max(MIN_VIEW_BOX_WIDTH, ...tiles.map(({ x }) => x + TILE_PITCH));
  const imageInset = showTileLabels ? 2 : 0;
  if (tiles.length === 0) return null;

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={formatTileNames(
        t,
        tiles.map(({ tile }) => tile),
      )}
      style={{ width: '100%', aspectRatio: width / (TILE_HEIGHT + 1), pointerEvents: 'none' }}
    >
      <Svg width="100%" height="100%" viewBox={`-0.5 -0.5 ${width} ${TILE_HEIGHT + 1}`}>
        <Path d={createTilePath(tiles, TILE_HEIGHT)} fill={colors.tileEdge} />
        <Path
          d={createTilePath(faceUpTiles, FACE_HEIGHT)}
          fill={colors.tileFace}
          stroke={colors.tileOutline}
          strokeWidth={0.6}
        />
        {faceUpTiles.map(({ tile, x }) => (
          <Image
            key={x}
            href={TILE_IMAGES[tile]}
            x={x + 0.5}
            y={2 * imageInset}
            width={TILE_WIDTH - 1 - imageInset}
            height={FACE_HEIGHT - 2 * imageInset}
          />
        ))}
        {showTileLabels && (
          <Text
            x={glyphs.map(({ x }) => x).join(' ')}
            y={LABEL_SIZE}
            fill={colors.tileText}
            fontFamily={FONT_FAMILY}
            fontWeight={FONT_WEIGHTS.bold}
            fontSize={LABEL_SIZE}
          >
            {glyphs.map(({ character }) => character).join('')}
          </Text>
        )}
      </Svg>
    </View>
  );
});
