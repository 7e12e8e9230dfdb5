import type { Call } from '@/domain/situation/legal-calls';

import { type CallOffer, chooseCall } from './choose-call';
import { chooseDiscard } from './choose-discard';
import type { Player } from './player';
import { type Discard, listRiichiOpponents, type Table } from './table';

/** The decisions of a player who is not in riichi. Every player takes any win that is offered. */
export type Strategy = {
  chooseDiscard: (table: Table, player: Player) => Discard;
  chooseCall: (table: Table, player: Player, offer: CallOffer) => Call | null;
};

export const RULE_BASED_STRATEGY: Strategy = {
  chooseDiscard: (table, player) => chooseDiscard(table, player, listRiichiOpponents(table, player)),
  chooseCall: (table, player, offer) => chooseCall(table, player, offer, listRiichiOpponents(table, player)),
};

/** The rule-based strategy without defense: it ranks by acceptance and never folds. */
export const NEVER_FOLD_STRATEGY: Strategy = {
  chooseDiscard: (table, player) => chooseDiscard(table, player, []),
  chooseCall: (table, player, offer) => chooseCall(table, player, offer, []),
};
