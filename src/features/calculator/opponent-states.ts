import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Shield from 'lucide-react-native/icons/shield';
import User from 'lucide-react-native/icons/user';

import type { OpponentState } from '@/domain/situation/opponents';

export const OPPONENT_STATE_ICONS = { folded: Shield, normal: User, suspected: Eye, riichi: Flame };

/** The order of a chip's taps. Riichi comes first because it is the most urgent change. */
export const NEXT_OPPONENT_STATES: Record<OpponentState, OpponentState> = {
  normal: 'riichi',
  riichi: 'suspected',
  suspected: 'folded',
  folded: 'normal',
};
