import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TileRisk } from '@/domain/advice/hand-advice';
import { OPPONENT_POSITIONS } from '@/domain/rules/seats';
import type { Situation } from '@/domain/situation/situation';
import { formatPoints } from '@/i18n/format';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Card, Divider } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { joinFacts } from './format-plan';
import { formatRisk, getRiskTone } from './format-risk';
import { formatDangerReason } from '../format-score';
import { getTileName, Tile } from '../tile';

/** The deal-in risk of one tile: in total, and against each opponent with its reason and cost. */
export function DiscardRisks({ risk, opponents }: { risk: TileRisk; opponents: Situation['opponents'] }) {
  const { t } = useTranslation();
  const { isStacked } = useWindowLayout();
  return (
    <Section title={t('plans.risk')}>
      <Card>
        <Row accessible canWrap style={styles.row}>
          <Tile tile={risk.tile} width={27} />
          <Text weight="bold" style={styles.tileName}>
            {t('plans.discard', { name: getTileName(t, risk.tile) })}
          </Text>
          <Tag
            label={formatRisk(risk.dealInProbability)}
            tone={getRiskTone(risk.dealInProbability)}
            isLarge
          />
        </Row>
        {OPPONENT_POSITIONS.map((position) => {
          const { dealInProbability, dealInPoints, reason } = risk.byOpponent[position];
          const { state } = opponents[position];
          return (
            <Fragment key={position}>
              <Divider />
              <View accessible style={[styles.row, !isStacked && styles.columns]}>
                <View style={!isStacked && styles.flexible}>
                  <Text size="label" weight="bold">
                    {joinFacts([t(`opponents.positions.${position}`), t(`opponents.states.${state}`)])}
                  </Text>
                  <Text size="caption" weight="semibold" color="textMuted">
                    {formatDangerReason(t, { reason, isDora: risk.isDora })}
                  </Text>
                </View>
                <View style={!isStacked && styles.values}>
                  <Text size="label" weight="bold">
                    {formatRisk(dealInProbability)}
                  </Text>
                  {dealInProbability > 0 && (
                    <Text size="caption" weight="semibold" color="textMuted">
                      {t('plans.details.dealInCost', { points: formatPoints(dealInPoints) })}
                    </Text>
                  )}
                </View>
              </View>
            </Fragment>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12, paddingVertical: 7 },
  tileName: { flexGrow: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  flexible: { flex: 1 },
  values: { alignItems: 'flex-end' },
});
