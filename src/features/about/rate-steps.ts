import { adviseCounts } from '@/domain/advice/counts/advise-counts';
import type { ModelInputs } from '@/domain/advice/model-inputs';
import { calculateOdds } from '@/domain/odds/calculate-odds';
import {
  COEFFICIENT_SCALE,
  type CoefficientName,
  type Coefficients,
  convertToThousandths,
} from '@/domain/odds/coefficients';
import type { OddsInputs } from '@/domain/odds/odds-inputs';
import { calculateWinSteps, sumReleaseThousandths } from '@/domain/odds/win-steps';
import type { ModelSettings } from '@/domain/settings/settings';
import { formatPercent } from '@/i18n/format';

import { formatProbability, type FormulaStep } from './formulas';

function buildOddsSteps(inputs: OddsInputs, coefficients: Coefficients): FormulaStep[] {
  const odds = calculateOdds(inputs, coefficients);
  const { drawCount, unseenTileCount, tileCount } = inputs;
  const otherTileCount = unseenTileCount - tileCount;

  function formatHitCalculation(uncappedDrawCount: number): string {
    const cappedDrawCount = Math.min(uncappedDrawCount, unseenTileCount);
    return `1 − C(${otherTileCount}, ${cappedDrawCount}) / C(${unseenTileCount}, ${cappedDrawCount})`;
  }

  function formatComplementProduct(name: CoefficientName): string {
    return inputs.opponentStates
      .map(
        (state) => (COEFFICIENT_SCALE - convertToThousandths(coefficients[state][name])) / COEFFICIENT_SCALE,
      )
      .join(' × ');
  }

  switch (odds.mode) {
    case 'tenpai': {
      const effectiveDrawCount = calculateWinSteps(inputs, coefficients).at(-1)?.effectiveDrawCount ?? 0;
      const releaseSum = sumReleaseThousandths(inputs, coefficients) / COEFFICIENT_SCALE;
      const tsumo = formatPercent(odds.tsumoProbability);
      const raw = formatPercent(odds.rawWinProbability);
      return [
        { name: 'tsumo', calculation: formatHitCalculation(drawCount), result: tsumo },
        {
          name: 'effectiveDraws',
          calculation: `min(${unseenTileCount}, ${drawCount} + round(${drawCount} × ${releaseSum}))`,
          result: String(effectiveDrawCount),
        },
        { name: 'raw', calculation: formatHitCalculation(effectiveDrawCount), result: raw },
        {
          name: 'ron',
          calculation: [odds.rawWinProbability, odds.tsumoProbability].map(formatProbability).join(' − '),
          result: formatPercent(odds.ronProbability),
        },
        {
          name: 'net',
          calculation: `S(i) = (${formatComplementProduct('hazard')})^i`,
          result: formatPercent(odds.netWinProbability),
        },
        {
          name: 'dealIn',
          calculation: `1 − ${formatComplementProduct('dealIn')}`,
          result: formatPercent(odds.dealInProbability),
        },
      ];
    }
    case 'iishanten': {
      const calculation = formatHitCalculation(Math.max(0, drawCount - 1));
      return [{ name: 'iishanten', calculation, result: formatPercent(odds.tenpaiProbability) }];
    }
    case 'target': {
      const cappedDrawCount = Math.min(drawCount, unseenTileCount);
      const term = `C(${tileCount}, j) × C(${otherTileCount}, ${cappedDrawCount} − j) / C(${unseenTileCount}, ${cappedDrawCount})`;
      const calculation = `1 − Σ ${term}, 0 ≤ j < ${inputs.requiredTileCount}`;
      return [{ name: 'target', calculation, result: formatPercent(odds.targetProbability) }];
    }
  }
}

function buildNextDrawSteps({ mode, drawCount, tileCount, unseenTileCount }: OddsInputs): FormulaStep[] {
  if (mode === 'tenpai' || drawCount === 0) return [];
  const calculation = `${tileCount} / ${unseenTileCount}`;
  return [{ name: 'nextDraw', calculation, result: formatPercent(tileCount / unseenTileCount) }];
}

function buildWinRateSteps(inputs: ModelInputs, settings: ModelSettings): FormulaStep[] {
  const plan = inputs.handPlan ?? adviseCounts(inputs, settings)?.pushPlan;
  if (!plan) return [];
  const calculation = [plan.outcomes.tsumo, plan.outcomes.ron].map(formatProbability).join(' + ');
  return [{ name: 'winRate', calculation, result: formatPercent(plan.winProbability) }];
}

/** The steps that lead from the counts in `inputs` to the rates on the result card. */
export function buildRateSteps(inputs: ModelInputs, settings: ModelSettings): FormulaStep[] {
  return [
    ...buildOddsSteps(inputs, settings.coefficients),
    ...buildNextDrawSteps(inputs),
    ...buildWinRateSteps(inputs, settings),
  ];
}
