import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OpponentChip, OpponentChipRow } from '@/components/opponent-chip';
import { isOpponentDealer, OPPONENT_POSITIONS, type OpponentPosition } from '@/domain/rules/seats';
import { setOpponentState } from '@/domain/situation/commands/opponents';
import type { OpponentState } from '@/domain/situation/opponents';
import { useStores } from '@/stores/stores-context';
import { useHaptic } from '@/ui/controls/haptics';

import { OpponentSheet } from './opponent-sheet';

/** The order of a chip's taps. Riichi comes first because it is the most urgent change. */
const NEXT_STATES: Record<OpponentState, OpponentState> = {
  normal: 'riichi',
  riichi: 'suspected',
  suspected: 'folded',
  folded: 'normal',
};

export const OpponentChips = observer(function OpponentChips() {
  const { t } = useTranslation();
  const playHaptic = useHaptic();
  const { draft } = useStores();
  const { opponents, seat } = draft.fields;
  const [sheetPosition, setSheetPosition] = useState<OpponentPosition | null>(null);

  return (
    <OpponentChipRow>
      {OPPONENT_POSITIONS.map((position) => (
        <OpponentChip
          key={position}
          position={position}
          state={opponents[position].state}
          isDealer={isOpponentDealer(seat, position)}
          accessibilityHint={t('opponents.chipHint')}
          onPress={() =>
            draft.applyCommand(setOpponentState, position, NEXT_STATES[opponents[position].state])
          }
          onLongPress={() => {
            playHaptic();
            setSheetPosition(position);
          }}
        />
      ))}
      {sheetPosition && <OpponentSheet position={sheetPosition} onDismiss={() => setSheetPosition(null)} />}
    </OpponentChipRow>
  );
});
