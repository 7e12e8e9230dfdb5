import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TILE_GAP, TileRow } from '@/components/tile-row';
import { formatVerdict, VerdictBadge } from '@/components/verdict-badge';
import { hasEditedCounts } from '@/domain/hand/apply-hand-option';
import { calculateOdds, getPrimaryProbability } from '@/domain/odds/calculate-odds';
import type { Coefficients } from '@/domain/odds/coefficients';
import { calculatePushFold, type PushFoldResult } from '@/domain/push-fold/calculate-push-fold';
import type { SavedSituation } from '@/domain/situation/saved-situation';
import type { Hand } from '@/domain/tiles/hand';
import { sortTiles } from '@/domain/tiles/tile';
import { useLanguage } from '@/i18n/create-i18n';
import { formatDate, formatPercent } from '@/i18n/format';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Column, Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { SCREEN_PADDING } from '@/ui/theme/theme';

type Summary = {
  subtitle: string;
  rate: string;
  rateLabel: string;
  pushFold: PushFoldResult | null;
  areCountsEdited: boolean;
  spokenLabel: string;
};

/** The values of a Saved row under the current `coefficients`. */
export function useSituationSummary(situation: SavedSituation, coefficients: Coefficients): Summary {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, inputs, createdAt } = situation;
  // These cost most and ignore `coefficients`, which change on every step in Settings.
  const pushFold = useMemo(() => (inputs.mode === 'target' ? null : calculatePushFold(inputs)), [inputs]);
  const areCountsEdited = useMemo(() => hasEditedCounts(inputs), [inputs]);

  return useMemo(() => {
    const subtitle = `${t(`modes.${inputs.mode}`)} · ${formatDate(createdAt, language)}`;
    const rate = formatPercent(getPrimaryProbability(calculateOdds(inputs, coefficients)));
    const rateLabel = t(`result.shortTitles.${inputs.mode}`, { required: inputs.requiredTileCount });
    const verdictParts =
      pushFold === null
        ? []
        : [formatVerdict(t, { kind: pushFold.verdict, marginPoints: pushFold.marginPoints })];
    const spokenLabel = [name, `${rateLabel} ${rate}`, ...verdictParts, subtitle].join(', ');
    return { subtitle, rate, rateLabel, pushFold, areCountsEdited, spokenLabel };
  }, [name, inputs, createdAt, pushFold, areCountsEdited, coefficients, language, t]);
}

export function SituationSummary({ situation, summary }: { situation: SavedSituation; summary: Summary }) {
  const { t } = useTranslation();
  const { isStacked } = useWindowLayout();
  const Heading = isStacked ? Column : Row;
  return (
    <Column style={styles.container}>
      <Heading style={styles.heading}>
        <Column gap={3} isFlexible={!isStacked} style={styles.names}>
          <Text weight="bold">{situation.name}</Text>
          <Row canWrap style={styles.details}>
            <Text size="caption" color="textMuted">
              {summary.subtitle}
            </Text>
            {summary.pushFold && (
              <VerdictBadge
                verdict={{ kind: summary.pushFold.verdict, marginPoints: summary.pushFold.marginPoints }}
              />
            )}
            {summary.areCountsEdited && <Tag label={t('hand.countsEdited')} tone="warning" />}
          </Row>
        </Column>
        <Column gap={0} style={!isStacked && styles.rate}>
          <Text size="headline" weight="bold" color="primary">
            {summary.rate}
          </Text>
          <Text size="footnote" weight="semibold" color="textMuted">
            {summary.rateLabel}
          </Text>
        </Column>
      </Heading>
      {situation.inputs.hand && <HandPreview hand={situation.inputs.hand} />}
      {situation.note.trim() !== '' && (
        <Text size="label" color="textMuted" numberOfLines={2}>
          {situation.note}
        </Text>
      )}
    </Column>
  );
}

/** 14 tiles, and room for the gaps between melds. */
const TILE_SLOT_COUNT = 15;

function HandPreview({ hand }: { hand: Hand }) {
  const { contentWidth } = useWindowLayout();
  const tileWidth = Math.floor((contentWidth - 2 * SCREEN_PADDING) / TILE_SLOT_COUNT) - TILE_GAP;

  return (
    <Row canWrap gap={5}>
      <TileRow tiles={sortTiles(hand.concealedTiles)} tileWidth={tileWidth} />
      {hand.melds.map(({ kind, tiles }, index) => (
        <TileRow key={index} tiles={tiles} tileWidth={tileWidth} isClosedKan={kind === 'closedKan'} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
  // The right padding leaves room for the row's menu button.
  heading: { alignItems: 'flex-start', paddingRight: 26 },
  names: { maxWidth: '100%', paddingTop: 3 },
  details: { rowGap: 4, columnGap: 6 },
  rate: { alignItems: 'flex-end' },
});
