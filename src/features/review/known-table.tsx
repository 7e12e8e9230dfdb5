import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinFacts } from '@/components/plans/format-plan';
import { Tile } from '@/components/tile';
import { formatTileNames, TILE_GAP } from '@/components/tile-row';
import { isOpponentDealer, OPPONENT_POSITIONS } from '@/domain/rules/seats';
import { getDoraTile } from '@/domain/scoring/dora';
import type { Situation } from '@/domain/situation/situation';
import type { Tile as TileValue } from '@/domain/tiles/tile';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Column, Row } from '@/ui/layout/stack';

const TILE_WIDTH = 22;
const STATE_TONES = { folded: 'muted', normal: 'muted', suspected: 'warning', riichi: 'danger' } as const;

/** The dora, piles and opponent states that were entered when a turn was played. */
export function KnownTable({ situation: { seat, round, hand, opponents } }: { situation: Situation }) {
  const { t } = useTranslation();
  return (
    <Section title={t('review.knownTable')}>
      <Card isPadded style={styles.card}>
        <TileGroup label={t('tiles.dora')} tiles={round.doraIndicators.map(getDoraTile)} />
        <TileGroup label={t('review.areas.discards')} tiles={hand.discardedTiles} />
        <TileGroup label={t('review.areas.seen')} tiles={hand.seenTiles} />
        {OPPONENT_POSITIONS.map((position) => {
          const { state, discards, passedTiles, melds } = opponents[position];
          const isDealer = isOpponentDealer(seat, position);
          return (
            <Column key={position} gap={4}>
              <Row canWrap justify="space-between">
                <Text weight="bold">
                  {joinFacts([t(`opponents.positions.${position}`), isDealer && t('calculator.dealer')])}
                </Text>
                <Tag label={t(`opponents.states.${state}`)} tone={STATE_TONES[state]} />
              </Row>
              <TileGroup tiles={discards.map(({ tile }) => tile)} />
              <TileGroup label={t('review.areas.passed')} tiles={passedTiles} />
              <TileGroup label={t('review.areas.melds')} tiles={melds.flatMap(({ tiles }) => tiles)} />
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}

function TileGroup({ label, tiles }: { label?: string; tiles: TileValue[] }) {
  const { t } = useTranslation();
  if (tiles.length === 0) return null;
  return (
    <Column accessible accessibilityLabel={joinFacts([label, formatTileNames(t, tiles)], ': ')} gap={3}>
      {label !== undefined && (
        <Text size="caption" weight="semibold" color="textMuted">
          {label}
        </Text>
      )}
      <View style={styles.tiles}>
        {tiles.map((tile, index) => (
          <Tile key={index} tile={tile} width={TILE_WIDTH} />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
