import type { HandScore } from '../hand-score';
import type { ScoringContext } from '../scoring-context';
import type { YakuId } from '../yaku-ids';

export const YAKUMAN_HAN = 13;

type Yaku = HandScore['yaku'][number];

/** An `open` value of 0 marks a yaku that needs a closed hand. */
type YakuHan = { closed: number; open: number };

export const YAKUMAN: YakuHan = { closed: YAKUMAN_HAN, open: YAKUMAN_HAN };

export type YakuDefinition<Facts> = {
  id: YakuId;
  han: YakuHan;
  isSatisfied: (facts: Facts, context: ScoringContext) => boolean;
};

/** Some of a hand's yaku, with their total `han` and the number of yakuman among them. */
export type YakuTotal = { yaku: readonly Yaku[]; han: number; yakumanCount: number };

const NO_YAKU: YakuTotal = { yaku: [], han: 0, yakumanCount: 0 };

export function combineYaku(first: YakuTotal, second: YakuTotal): YakuTotal {
  if (first.han === 0) return second;
  if (second.han === 0) return first;
  return {
    yaku: first.yaku.concat(second.yaku),
    han: first.han + second.han,
    yakumanCount: first.yakumanCount + second.yakumanCount,
  };
}

/** The yaku among `definitions` that `facts` satisfy. */
export function findYaku<Facts>(
  definitions: YakuDefinition<Facts>[],
  facts: Facts,
  context: ScoringContext,
): YakuTotal {
  return definitions.reduce((total, definition) => {
    if (!definition.isSatisfied(facts, context)) return total;
    const han = context.isOpen ? definition.han.open : definition.han.closed;
    if (han === 0) return total;
    return combineYaku(total, {
      yaku: [{ id: definition.id, han }],
      han,
      yakumanCount: han === YAKUMAN_HAN ? 1 : 0,
    });
  }, NO_YAKU);
}
