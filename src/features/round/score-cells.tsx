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
  const { t } = useTranslation();
  const styles = useStyles();
  const { isStacked } = useWindowLayout();

  function renderCell(position: TablePosition) {
    const name = formatPositionName(t, position);
    const enteredScore = enteredScores[position];
    const score =
      enteredScore ?? (resolvedScores.status === 'valid' ? resolvedScores.scores[position] : null);
    const scoreText = score === null ? '–' : formatScore(score);
    const missingText =
      score === null ? t('round.scores.notEntered') : t('round.scores.filledIn', { score: scoreText });
    const isSelected = position === selectedPosition;
    return (
      <Pressable
        accessibilityLabel={`${name}: ${enteredScore === null ? missingText : scoreText}`}
        accessibilityState={{ selected: isSelected }}
        style={[
          styles.cell,
          position === (selectedPosition ?? 'player') && styles.highlighted,
          isSelected && styles.selected,
        ]}
        onPress={() => onPress(position)}
      >
        <Text size="caption" color="textMuted" align="center">
          {isDealerSeat(getSeatWind(seat, position)) ? t('round.scores.dealerName', { name }) : name}
        </Text>
        <Text weight="bold" color={enteredScore === null ? 'textMuted' : 'text'} align="center">
          {scoreText}
        </Text>
      </Pressable>
    );
  }

  return <Grid items={TABLE_POSITIONS} columnCount={isStacked ? 2 : 4} gap={6} renderItem={renderCell} />;
}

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
