import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  formatPileEntry,
  listOpponentPile,
  listOwnPile,
  type PileEntry,
  PileTile,
} from '@/components/pile-tile';
import { joinFacts } from '@/components/plans/format-plan';
import { TILE_GAP } from '@/components/tile-row';
import { isOpponentDealer, OPPONENT_POSITIONS } from '@/domain/rules/seats';
import { getDoraTile } from '@/domain/scoring/dora';
import type { Situation } from '@/domain/situation/situation';
import type { Tile } from '@/domain/tiles/tile';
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
        <Pile label={t('hand.areas.discardedTiles')} entries={listOwnPile(hand)} />
        <TileGroup label={t('hand.areas.seenTiles')} tiles={hand.seenTiles} />
        {OPPONENT_POSITIONS.map((position) => {
          const { state, passedTiles, melds } = opponents[position];
          const isDealer = isOpponentDealer(seat, position);
          return (
            <Column key={position} gap={4}>
              <Row canWrap justify="space-between">
                <Text weight="bold">
                  {joinFacts([t(`opponents.positions.${position}`), isDealer && t('calculator.dealer')])}
                </Text>
                <Tag label={t(`opponents.states.${state}`)} tone={STATE_TONES[state]} />
              </Row>
              <Pile entries={listOpponentPile(opponents[position])} />
              <TileGroup label={t('hand.areas.passedTiles')} tiles={passedTiles} />
              <TileGroup label={t('hand.areas.melds')} tiles={melds.flatMap(({ tiles }) => tiles)} />
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}

function TileGroup({ label, tiles }: { label: string; tiles: Tile[] }) {
  return <Pile label={label} entries={tiles.map((tile) => ({ tile, isRiichi: false, isCalled: false }))} />;
}

function Pile({ label, entries }: { label?: string; entries: PileEntry[] }) {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  const names = entries.map((entry) => formatPileEntry(t, entry)).join(', ');
  return (
    <Column accessible accessibilityLabel={joinFacts([label, names], ': ')} gap={3}>
      {label !== undefined && (
        <Text size="caption" weight="semibold" color="textMuted">
          {label}
        </Text>
      )}
      <View style={styles.tiles}>
        {entries.map((entry, index) => (
          <PileTile key={index} {...entry} width={TILE_WIDTH} />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
