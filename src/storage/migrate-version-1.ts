import { isDeepEqual } from 'remeda';

import { DEFAULT_OPPONENT } from '@/domain/situation/opponents';
import { DEFAULT_SITUATION, type Situation } from '@/domain/situation/situation';
import { countImpliedMelds, EMPTY_HAND, type Hand, isEmptyHand } from '@/domain/tiles/hand';

import { DEFAULT_DRAFT, type Draft } from './draft';
import type { DraftRecordV1, InputsV1 } from './schemas/version-1';

/** Version 1 calculated from the counts alone, so the hand is detached and the odds stay the same. */
export function migrateInputs(
  inputs: InputsV1,
  hand: Hand = inputs.hand ?? EMPTY_HAND,
  impliedMeldCount = countImpliedMelds(hand),
): Situation {
  const { seat, discardCount, unseenOverride } = inputs;
  const { handStatus, fu, discardClass } = inputs.pushFoldInputs;
  const han = inputs.pushFoldInputs.han - Number(handStatus === 'riichi');
  const [leftState, acrossState, rightState] = inputs.opponents;
  return {
    ...DEFAULT_SITUATION,
    source: 'counts',
    seat,
    discardCount,
    unseenOverride,
    // In version 1 an own kan always added its replacement draw, as one entered in this turn does.
    calls: inputs.calls.map(({ id, kind, createdAt }) => ({ id, kind, createdAt, discardCount })),
    counts: {
      mode: inputs.mode,
      winningTileCount: inputs.winningTileCount,
      acceptanceTileCount: inputs.acceptanceTileCount,
      finalWaitTileCount: inputs.finalWaitTileCount,
      targetTileCount: inputs.targetTileCount,
      requiredTileCount: inputs.requiredTileCount,
    },
    assumptions: {
      isOpen: handStatus === 'open',
      han,
      fu,
      hasYaku: han > 0,
      isFuriten: inputs.isTsumoOnly,
      waitKind: 'any',
      discardClass,
    },
    hand,
    impliedMeldCount,
    isHandDetached: !isEmptyHand(hand),
    opponents: {
      left: { ...DEFAULT_OPPONENT, state: leftState },
      across: { ...DEFAULT_OPPONENT, state: acrossState },
      right: { ...DEFAULT_OPPONENT, state: rightState },
    },
    selectedPlan: handStatus === 'dama' ? { action: 'dama', discardTile: null } : null,
  };
}

/** A version 1 draft has two hands. The edited one stays in the draft, and a different used one is to be saved. */
export function migrateDraft({ inputs, handEditor, hasCalculated, loadedSituationId }: DraftRecordV1): Draft {
  const hasSecondHand = inputs.hand !== null && !isDeepEqual(inputs.hand, handEditor.hand);
  return {
    ...DEFAULT_DRAFT,
    situation: migrateInputs(inputs, handEditor.hand, handEditor.impliedMeldCount),
    hasCalculated,
    savedSituationId: loadedSituationId,
    migratedSituation: hasSecondHand ? migrateInputs(inputs) : null,
  };
}
