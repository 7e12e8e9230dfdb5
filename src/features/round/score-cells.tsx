import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getSeatWind,
  isDealerSeat,
  type Seat,
  TABLE_POSITIONS,
  type TablePosition,
} from '@/domain/rules/seats';
import type { Round } from '@/domain/situation/round';
import type { ResolvedScores } from '@/domain/situation/scores';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { useStableCallback } from '@/ui/controls/use-stable-callback';
import { Grid } from '@/ui/layout/grid';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { formatPositionName, formatScore } from './format-scores';

type ScoreCellsProps = {
  seat: Seat;
  enteredScores: Round['scores'];
  resolvedScores: ResolvedScores;
  /** The score that the keypad edits. Without one, the player's own score is highlighted. */
  selectedPosition?: TablePosition;
  onPress: (position: TablePosition) => void;
};

/** The four scores. One that is filled in from the others is muted. */
export function ScoreCells({
  seat,
  enteredScores,
  resolvedScores,
  selectedPosition,
  onPress,
}: ScoreCellsProps) {
  const { isStacked } = useWindowLayout();
  const selectPosition = useStableCallback(onPress);
  const filledScores = resolvedScores.status === 'valid' ? resolvedScores.scores : enteredScores;
  return (
    <Grid
      items={TABLE_POSITIONS}
      columnCount={isStacked ? 2 : 4}
      gap={6}
      renderItem={(position) => (
        <ScoreCell
          position={position}
          score={enteredScores[position] ?? filledScores[position]}
          isEntered={enteredScores[position] !== null}
          isDealer={isDealerSeat(getSeatWind(seat, position))}
          isHighlighted={position === (selectedPosition ?? 'player')}
          isSelected={position === selectedPosition}
          onPress={selectPosition}
        />
      )}
    />
  );
}

type ScoreCellProps = {
  position: TablePosition;
  score: number | null;
  isEntered: boolean;
  isDealer: boolean;
  isHighlighted: boolean;
  isSelected: boolean;
  onPress: (position: TablePosition) => void;
};

const ScoreCell = memo(function ScoreCell({
  position,
  score,
  isEntered,
  isDealer,
  isHighlighted,
  isSelected,
  onPress,
}: ScoreCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = formatPositionName(t, position);
  const scoreText = score === null ? '–' : formatScore(score);
  const missingText =
    score === null ? t('round.scores.notEntered') : t('round.scores.filledIn', { score: scoreText });
  return (
    <Pressable
      accessibilityLabel={`${name}: ${isEntered ? scoreText : missingText}`}
      accessibilityState={{ selected: isSelected }}
      style={[styles.cell, isHighlighted && styles.highlighted, isSelected && styles.selected]}
      onPress={() => onPress(position)}
    >
      <Text size="caption" color="textMuted" align="center">
        {isDealer ? t('round.scores.dealerName', { name }) : name}
      </Text>
      <Text weight="bold" color={isEntered ? 'text' : 'textMuted'} align="center">
        {scoreText}
      </Text>
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: {
    flexGrow: 1,
    minHeight: 48,
    justifyContent: 'center',
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
