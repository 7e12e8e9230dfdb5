import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatHanAndFu, formatPayments, formatYakuList } from '@/components/format-score';
import { OutcomeLegend } from '@/components/outcome-bar';
import { PLACEHOLDER, ResultStat, ResultStatRow } from '@/components/result-panel';
import type { HandScore } from '@/domain/scoring/hand-score';
import { isFuritenWin } from '@/domain/situation/furiten';
import { formatPercent } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Column } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

function formatRate(probability: number | undefined): string {
  return probability === undefined ? PLACEHOLDER : formatPercent(probability);
}

/** The figures below the bar, as one labelled group. */
export const ResultStats = observer(function ResultStats() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  const { resultKind } = calculator;

  if (resultKind === 'win') return <WinStats />;
  if (resultKind === 'shanten') {
    return (
      <StatGroup label={t('pushFold.outcomesTitle')}>
        <OutcomeLegend outcomes={calculator.pushPlan?.outcomes ?? null} />
      </StatGroup>
    );
  }
  return (
    <StatGroup label={t(`result.captions.${resultKind}`)}>
      <ResultStatRow>{resultKind === 'tenpai' ? <FormulaStats /> : <DrawStats />}</ResultStatRow>
    </StatGroup>
  );
});

function StatGroup({ label, children }: { label: string; children: ReactNode }) {
  const { isCompact } = useWindowLayout();
  return (
    <Column gap={isCompact ? 0 : 3}>
      <Text accessibilityRole="header" size="footnote" color="resultMuted">
        {label}
      </Text>
      {children}
    </Column>
  );
}

/** The five rates of the specification. */
const FormulaStats = observer(function FormulaStats() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  const odds = calculator.odds?.mode === 'tenpai' ? calculator.odds : null;
  return (
    <>
      <ResultStat label={t('result.tsumo')} value={formatRate(odds?.tsumoProbability)} />
      <ResultStat label={t('result.ron')} value={formatRate(odds?.ronProbability)} />
      <ResultStat label={t('result.raw')} value={formatRate(odds?.rawWinProbability)} />
      <ResultStat label={t('result.shortTitles.tenpai')} value={formatRate(odds?.netWinProbability)} />
      <ResultStat label={t('result.dealIn')} value={formatRate(odds?.dealInProbability)} />
    </>
  );
});

const DrawStats = observer(function DrawStats() {
  const { t } = useTranslation();
  const { mode, odds, pushPlan, tileCount, unseenTileCount } = useStores().calculator;
  const hasNextDraw = odds !== null && odds.drawCount > 0 && tileCount !== null;
  return (
    <>
      {mode === 'target' ? (
        <ResultStat label={t('calculator.tileCounts.target')} value={String(tileCount)} />
      ) : (
        <ResultStat label={t('result.winRateTitle')} value={formatRate(pushPlan?.winProbability)} />
      )}
      <ResultStat label={t('calculator.unseenTiles')} value={String(unseenTileCount)} />
      <ResultStat
        label={t('result.nextDraw')}
        value={hasNextDraw ? formatPercent(tileCount / unseenTileCount) : PLACEHOLDER}
      />
    </>
  );
});

const WinStats = observer(function WinStats() {
  const { t } = useTranslation();
  const { draft, results } = useStores();
  const win = results.handAdvice?.win;

  function formatWinPayments(score: HandScore | undefined): string {
    if (score === undefined) return PLACEHOLDER;
    return score.totalPoints === 0 ? t('scoring.noYaku') : formatPayments(t, score.payments);
  }

  return (
    <StatGroup label={win ? formatYakuList(t, win.tsumo) : PLACEHOLDER}>
      <ResultStatRow>
        <ResultStat label={t('result.handValue')} value={win ? formatHanAndFu(t, win.tsumo) : PLACEHOLDER} />
        <ResultStat label={t('result.tsumo')} value={formatWinPayments(win?.tsumo)} />
        <ResultStat
          label={t('result.ron')}
          value={
            win && isFuritenWin(draft.fields.hand) ? t('plans.tags.furiten') : formatWinPayments(win?.ron)
          }
        />
      </ResultStatRow>
    </StatGroup>
  );
});
