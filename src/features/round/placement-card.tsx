import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRoundName } from '@/components/format-round';
import { formatPayments } from '@/components/format-score';
import { formatWholePercent } from '@/components/plans/format-risk';
import { ResultPanel, ResultStat, ResultStatRow } from '@/components/result-panel';
import { describeStanding, type Standing } from '@/domain/advice/standing';
import type { GameRules } from '@/domain/rules/game-rules';
import type { Payments } from '@/domain/scoring/payments';
import { resolveScores } from '@/domain/situation/scores';
import type { Situation } from '@/domain/situation/situation';
import { StackedBar } from '@/ui/chart/stacked-bar';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Column, Row } from '@/ui/layout/stack';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { formatPositionName, formatScore, formatScoreError } from './format-scores';
import { useSituationValue } from './use-situation-value';

const PLACES = [
  { name: 'first', color: 'resultAccent' },
  { name: 'second', color: 'resultMuted' },
  { name: 'third', color: 'resultNeutral' },
  { name: 'fourth', color: 'resultDanger' },
] as const;

/** `place` is 1–4. */
function formatPlace(t: TFunction, place: number): string {
  return t(`plans.places.${PLACES[place - 1]?.name ?? 'fourth'}`);
}

function formatGap(t: TFunction, { place, rival }: Standing): string {
  if (rival.gapPoints === 0)
    return t('round.placement.tied', { name: formatPositionName(t, rival.position) });
  const values = { points: formatScore(rival.gapPoints), place: formatPlace(t, rival.place) };
  return t(place === 1 ? 'round.placement.ahead' : 'round.placement.behind', values);
}

function selectPlacement(situation: Situation, rules: GameRules) {
  const { wind, number } = situation.round;
  return {
    round: { wind, number },
    scores: resolveScores(situation, rules),
    standing: describeStanding(situation, rules),
    isOutdated: situation.hasOutdatedScores,
  };
}

/** Absent without scores. Its other states have one height, so that no control below it moves. */
export const PlacementCard = observer(function PlacementCard() {
  const { t } = useTranslation();
  const { round, scores, standing, isOutdated } = useSituationValue(selectPlacement);
  if (scores.status === 'empty') return null;

  if (isOutdated) {
    return (
      <PlacementPanel
        caption={formatRoundName(t, round)}
        headline={t('round.placement.titles.outdated')}
        footer={<MessageFooter message={t('round.placement.causes.outdated')} />}
      />
    );
  }

  if (standing === null) {
    const missingInput = scores.status === 'valid' ? 'unknownSeat' : 'incomplete';
    const errorMessage = formatScoreError(t, scores);
    return (
      <PlacementPanel
        caption={t('round.placement.title')}
        headline={t(`round.placement.titles.${scores.status === 'valid' ? 'unknownSeat' : scores.status}`)}
        hasError={errorMessage !== null}
        footer={<MessageFooter message={errorMessage ?? t(`round.placement.causes.${missingInput}`)} />}
      />
    );
  }

  const roundName = standing.isLastRound ? t('round.placement.lastRound') : formatRoundName(t, round);
  return (
    <PlacementPanel
      caption={t('round.placement.caption', { round: roundName, place: formatPlace(t, standing.place) })}
      headline={formatGap(t, standing)}
      probabilities={standing.placeProbabilities}
      footer={<StandingFooter standing={standing} />}
    />
  );
});

type PlacementPanelProps = {
  caption: string;
  headline: string;
  hasError?: boolean;
  probabilities?: readonly number[];
  footer: ReactNode;
};

function PlacementPanel({ caption, headline, hasError, probabilities, footer }: PlacementPanelProps) {
  const { t } = useTranslation();
  const places = PLACES.map((place, index) => ({ ...place, fraction: probabilities?.[index] ?? 0 }));
  return (
    <ResultPanel footer={footer}>
      <View>
        <Text size="label" weight="semibold" color="resultMuted">
          {caption}
        </Text>
        <Text size="numeral" weight="bold" color={hasError ? 'resultDanger' : 'resultText'}>
          {headline}
        </Text>
      </View>
      <StackedBar segments={places} />
      <ResultStatRow>
        {places.map(({ name, color, fraction }) => (
          <ResultStat
            key={name}
            label={t(`plans.places.${name}`)}
            legendColor={color}
            value={probabilities ? formatWholePercent(fraction) : '–'}
          />
        ))}
      </ResultStatRow>
    </ResultPanel>
  );
}

function MessageFooter({ message }: { message: string }) {
  return (
    <View style={useStyles().footer}>
      <Text size="label" weight="semibold" color="resultText">
        {message}
      </Text>
    </View>
  );
}

/** In the last round, the cheapest win of each kind that gains a place; otherwise a link to the game rules. */
function StandingFooter({ standing: { requirements, rival } }: { standing: Standing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (requirements === null) return <GameRulesLink />;

  const place = formatPlace(t, rival.place);
  if (Object.values(requirements).every((win) => win === null)) {
    return <MessageFooter message={t('round.placement.outOfReach', { place })} />;
  }
  const formatWin = (win: Payments | null) =>
    win ? formatPayments(t, win.payments) : t('round.placement.unreachable');
  return (
    <View style={styles.footer}>
      {/* Yoga includes a parent's padding in the base of ResultStat's percentage `minWidth`. */}
      <Row isFlexible canWrap gap={6} justify="space-between">
        <Text size="caption" weight="bold" color="resultAccent">
          {t('round.placement.target', { place })}
        </Text>
        <ResultStat label={t('round.placement.anyRon')} value={formatWin(requirements.anyRon)} />
        <ResultStat
          label={t('round.placement.directHit', { name: formatPositionName(t, rival.position) })}
          value={formatWin(requirements.directHit)}
        />
        <ResultStat label={t('round.placement.tsumo')} value={formatWin(requirements.tsumo)} />
      </Row>
    </View>
  );
}

function GameRulesLink() {
  const { t } = useTranslation();
  return (
    <Pressable
      accessibilityLabel={`${t('round.placement.ranked')}, ${t('round.placement.rules')}`}
      style={useStyles().footer}
      onPress={() => router.navigate('/game-settings')}
    >
      <Column gap={0} isFlexible>
        <Text size="label" weight="semibold" color="resultText">
          {t('round.placement.ranked')}
        </Text>
        <Text size="caption" color="resultMuted">
          {t('round.placement.rules')}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size={18} color="resultText" />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: 15,
    paddingVertical: 8,
    backgroundColor: colors.resultFooter,
  },
}));
