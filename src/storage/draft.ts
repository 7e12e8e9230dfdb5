import { DEFAULT_SITUATION, type Situation } from '@/domain/situation/situation';
import type { PlayedTurn } from '@/domain/situation/turn-history';

import type { SituationPatch } from './situation-patch';

/** Reverts one edit: `patch` gives the situation before it, when `playedTurnCount` turns had been played. */
export type EditStep = { patch: SituationPatch; playedTurnCount: number };

/** The working state. */
export type Draft = {
  situation: Situation;
  playedTurns: PlayedTurn[];
  hasCalculated: boolean;
  /** The saved situation that Update replaces. */
  savedSituationId: string | null;
  /** Oldest first. */
  editSteps: EditStep[];
  /** The second hand of a version 1 draft, until the saved list has stored it. */
  migratedSituation: Situation | null;
};

export const DEFAULT_DRAFT: Draft = {
  situation: DEFAULT_SITUATION,
  playedTurns: [],
  hasCalculated: false,
  savedSituationId: null,
  editSteps: [],
  migratedSituation: null,
};
