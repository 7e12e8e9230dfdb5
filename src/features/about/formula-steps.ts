import { calculateOdds } from '@/domain/odds/calculate-odds';
import {
  COEFFICIENT_SCALE,
  type CoefficientName,
  type Coefficients,
  convertToThousandths,
} from '@/domain/odds/coefficients';
import { calculateWinSteps, sumReleaseThousandths } from '@/domain/odds/win-steps';
import { summarizeCalls } from '@/domain/situation/calls';
import { countBaseDraws, countRemainingDraws } from '@/domain/situation/draw-count';
import type { SituationInputs } from '@/domain/situation/situation-inputs';
import { countUnseenTiles, getModeTileCount } from '@/domain/situation/tile-counts';
import { formatPercent } from '@/i18n/format';

/** Mathematical notation, the same in every language. */
export const FORMULAS = {
  draws: 'n = B − t + s',
  unseen: 'N = 122 − 4t − 4q',
  manualUnseen: 'N',
  tsumo: '1 − C(N − K, n) / C(N, n)',
  effectiveDraws: 'm = min(N, n + round(n × R))',
  raw: '1 − C(N − K, m) / C(N, m)',
  ron: 'hit(n) − (1 − C(N − K, n) / C(N, n))',
  net: 'Σ (hit(i) − hit(i − 1)) × S(i − 1)',
  dealIn: '1 − Π (1 − d)',
  iishanten: '1 − C(N − A, n − 1) / C(N, n − 1)',
  target: '1 − Σ C(A, j) × C(N − A, n − j) / C(N, n)',
};

/** `calculation` is the formula with the situation's numbers filled in. */
export type FormulaStep = { name: keyof typeof FORMULAS; calculation: string; result: string };

function buildCountSteps(inputs: SituationInputs): FormulaStep[] {
  const { gainedDrawCount, lostDrawCount, kanCount } = summarizeCalls(inputs.calls);
  const unseenTileCount = String(countUnseenTiles(inputs));
  return [
    {
      name: 'draws',
      calculation: `${countBaseDraws(inputs.seat, kanCount)} − ${inputs.discardCount} + (${gainedDrawCount} − ${lostDrawCount})`,
      result: String(countRemainingDraws(inputs)),
    },
    inputs.unseenOverride === null
      ? {
          name: 'unseen',
          calculation: `122 − 4 × ${inputs.discardCount} − 4 × ${kanCount}`,
          result: unseenTileCount,
        }
      : { name: 'manualUnseen', calculation: unseenTileCount, result: unseenTileCount },
  ];
}

function buildRateSteps(inputs: SituationInputs, coefficients: Coefficients): FormulaStep[] {
  const odds = calculateOdds(inputs, coefficients);
  const { drawCount, unseenTileCount } = odds;
  const tileCount = getModeTileCount(inputs);
  const otherTileCount = unseenTileCount - tileCount;

  function formatHitCalculation(uncappedDrawCount: number): string {
    const cappedDrawCount = Math.min(uncappedDrawCount, unseenTileCount);
    return `1 − C(${otherTileCount}, ${cappedDrawCount}) / C(${unseenTileCount}, ${cappedDrawCount})`;
  }

  function formatComplementProduct(name: CoefficientName): string {
    return inputs.opponents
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
        { name: 'ron', calculation: `${raw} − ${tsumo}`, result: formatPercent(odds.ronProbability) },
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

/** The steps that lead from `inputs` to the numbers on the result card. */
export function buildFormulaSteps(inputs: SituationInputs, coefficients: Coefficients): FormulaStep[] {
  return [...buildCountSteps(inputs), ...buildRateSteps(inputs, coefficients)];
}
