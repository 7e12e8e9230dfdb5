import Eraser from 'lucide-react-native/icons/eraser';
import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TablePosition } from '@/domain/rules/seats';
import { setScores } from '@/domain/situation/commands/round';
import { resolveScores } from '@/domain/situation/scores';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/icon-button';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { Sheet } from '@/ui/sheet/sheet';
import { TEXT_SIZES } from '@/ui/theme/theme';

import { formatScoreError } from './format-scores';
import { ScoreCells } from './score-cells';
import { createScoreEntry, reduceScoreEntry } from './score-entry';
import { ScoreKeypad } from './score-keypad';

type ScoreSheetProps = { initialPosition: TablePosition; onDismiss: () => void };

/** Edits the four scores. Closing the sheet in any way applies them as one undo step. */
export function ScoreSheet({ initialPosition, onDismiss }: ScoreSheetProps) {
  const { t } = useTranslation();
  const { draft, settings } = useStores();
  const { textScale } = useWindowLayout();
  const { situation } = draft;
  const [entry, dispatch] = useReducer(
    reduceScoreEntry,
    createScoreEntry(situation.round.scores, initialPosition),
  );
  const resolvedScores = resolveScores(setScores(situation, entry.scores), settings.modelSettings.gameRules);
  const isOutdated = situation.hasOutdatedScores && entry.scores === situation.round.scores;
  const errorMessage = isOutdated ? null : formatScoreError(t, resolvedScores);
  // The message keeps the height of its longest text, so that the keys do not move while typing.
  const messageHeight = Math.ceil(2 * textScale) * TEXT_SIZES.caption.lineHeight * textScale;

  return (
    <Sheet
      title={t('round.scores.title')}
      titleAccessory={
        <IconButton
          icon={Eraser}
          label={t('round.scores.clear')}
          labelPosition="beside"
          color="primary"
          isDisabled={resolvedScores.status === 'empty'}
          onPress={() => dispatch({ type: 'clear' })}
        />
      }
      onDismiss={() => {
        draft.applyCommand(setScores, entry.scores);
        onDismiss();
      }}
    >
      <ScoreCells
        seat={situation.seat}
        enteredScores={entry.scores}
        resolvedScores={resolvedScores}
        selectedPosition={entry.position}
        onPress={(position) => dispatch({ type: 'select', position })}
      />
      <Text
        size="caption"
        weight="semibold"
        color={errorMessage === null ? 'textMuted' : 'danger'}
        style={[styles.message, { minHeight: messageHeight }]}
      >
        {errorMessage ?? t('round.scores.prompt')}
      </Text>
      <ScoreKeypad isNegative={entry.isNegative} onAction={dispatch} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: 2 } });
