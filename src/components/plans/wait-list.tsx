import type { TFunction } from 'i18next';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { AcceptedTile, HandPlan, Wait } from '@/domain/advice/hand-advice';
import { WIN_TYPES, type WinType } from '@/domain/scoring/hand-score';
import type { Tile as TileValue } from '@/domain/tiles/tile';
import { formatInteger } from '@/i18n/format';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Card, Divider } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Column, Row } from '@/ui/layout/stack';

import { formatPlaceGain, joinFacts } from './format-plan';
import { formatHanAndFu, formatYakuList } from '../format-score';
import { getTileName, Tile } from '../tile';

const TILE_WIDTH = 32;

export type WaitListActions = {
  /** Without it, the tiles are not controls. */
  onMarkSeen?: (tile: TileValue) => void;
};

/** Every wait with its scores, or every accepted tile, with its live count. */
export function WaitList({ plan, onMarkSeen }: WaitListActions & { plan: HandPlan }) {
  const { t } = useTranslation();
  const title = joinFacts([
    t(plan.shanten === 0 ? 'plans.details.waits' : 'plans.details.accepts'),
    t('counts.tiles', { count: plan.liveTileCount }),
  ]);
  const notes = joinFacts(
    [
      plan.finalWaitTileCount !== null &&
        t('plans.details.finalWait', { tileCount: plan.finalWaitTileCount.toFixed(1) }),
      onMarkSeen && t('plans.details.markSeen'),
    ],
    '\n',
  );
  return (
    <Section title={title}>
      {plan.waits.length > 0 ? (
        <Card>
          {plan.waits.map((wait, index) => (
            <Fragment key={wait.tile}>
              {index > 0 && <Divider />}
              <WaitRow wait={wait} isFuriten={plan.tags.includes('furiten')} onMarkSeen={onMarkSeen} />
            </Fragment>
          ))}
        </Card>
      ) : (
        <Card style={styles.grid}>
          {plan.acceptedTiles.map((acceptedTile) => (
            <LiveTile key={acceptedTile.tile} {...acceptedTile} style={styles.cell} onMarkSeen={onMarkSeen} />
          ))}
        </Card>
      )}
      {notes !== '' && (
        <Text size="caption" color="textMuted" style={styles.notes}>
          {notes}
        </Text>
      )}
    </Section>
  );
}

function describeWin(t: TFunction, wait: Wait, winType: WinType, isFuriten: boolean) {
  const score = wait[winType];
  const name = t(`result.${winType}`);
  if (score.totalPoints === 0) return { title: `${name}: ${t('plans.tags.noYaku')}` };
  if (winType === 'ron' && isFuriten) return { title: `${name}: ${t('plans.tags.furiten')}` };
  return {
    title: `${name} ${formatInteger(score.totalPoints)}`,
    value: formatHanAndFu(t, score),
    yaku: formatYakuList(t, score),
  };
}

function WaitRow({ wait, isFuriten, onMarkSeen }: WaitListActions & { wait: Wait; isFuriten: boolean }) {
  const { t } = useTranslation();
  const wins = WIN_TYPES.map((winType) => describeWin(t, wait, winType, isFuriten));
  const placeGain = wait.placeGain && formatPlaceGain(t, wait.placeGain);
  const description = joinFacts(
    [...wins.flatMap(({ title, value, yaku }) => [title, value, yaku]), placeGain],
    ', ',
  );
  return (
    <LiveTile {...wait} description={description} style={styles.row} onMarkSeen={onMarkSeen}>
      <Column isFlexible gap={4}>
        {wins.map(({ title, value, yaku }) => (
          <View key={title}>
            <Row canWrap justify="space-between" style={styles.winTitle}>
              <Text size="label" weight="bold" color={yaku === undefined ? 'danger' : 'text'}>
                {title}
              </Text>
              {value !== undefined && (
                <Text size="caption" weight="semibold" color="textMuted">
                  {value}
                </Text>
              )}
            </Row>
            {yaku !== undefined && (
              <Text size="caption" color="textMuted">
                {yaku}
              </Text>
            )}
          </View>
        ))}
        {placeGain !== null && (
          <Text size="caption" weight="bold" color="primary">
            {placeGain}
          </Text>
        )}
      </Column>
    </LiveTile>
  );
}

type LiveTileProps = AcceptedTile &
  WaitListActions & {
    /** The text of `children`, for screen readers. */
    description?: string;
    style: StyleProp<ViewStyle>;
    children?: ReactNode;
  };

function LiveTile({ tile, liveCount, description, style, onMarkSeen, children }: LiveTileProps) {
  const { t } = useTranslation();
  const label = joinFacts(
    [getTileName(t, tile), t('plans.details.liveCount', { liveCount }), description],
    ', ',
  );
  const content = (
    <>
      <View style={styles.liveTile}>
        <Tile tile={tile} width={TILE_WIDTH} isDimmed={liveCount === 0} />
        <Text size="caption" weight="bold" color={liveCount === 0 ? 'danger' : 'text'}>
          {`×${liveCount}`}
        </Text>
      </View>
      {children}
    </>
  );

  if (onMarkSeen === undefined || liveCount === 0) {
    return (
      <View accessible accessibilityLabel={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      accessibilityLabel={label}
      accessibilityHint={t('plans.details.markSeenHint')}
      isRepeatable={false}
      style={style}
      onPress={() => onMarkSeen(tile)}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 6 },
  cell: { minWidth: 44, paddingVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12, paddingVertical: 8 },
  liveTile: { alignItems: 'center', gap: 2 },
  winTitle: { rowGap: 0 },
  notes: { paddingHorizontal: 2 },
});
