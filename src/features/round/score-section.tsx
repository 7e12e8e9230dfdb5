import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameRules } from '@/domain/rules/game-rules';
import type { TablePosition } from '@/domain/rules/seats';
import { resolveScores } from '@/domain/situation/scores';
import type { Situation } from '@/domain/situation/situation';

import { ScoreCells } from './score-cells';
import { ScoreSheet } from './score-sheet';
import { SectionTitle } from './section-title';
import { useSituationValue } from './use-situation-value';

function selectScores(situation: Situation, rules: GameRules) {
  return {
    seat: situation.seat,
    enteredScores: situation.round.scores,
    resolvedScores: resolveScores(situation, rules),
  };
}

export const ScoreSection = observer(function ScoreSection() {
  const { t } = useTranslation();
  const scores = useSituationValue(selectScores);
  const [editedPosition, setEditedPosition] = useState<TablePosition | null>(null);
  const isEmpty = scores.resolvedScores.status === 'empty';
  return (
    <>
      <SectionTitle title={t(isEmpty ? 'round.scores.optionalTitle' : 'round.scores.title')} />
      <ScoreCells {...scores} onPress={setEditedPosition} />
      {editedPosition !== null && (
        <ScoreSheet initialPosition={editedPosition} onDismiss={() => setEditedPosition(null)} />
      )}
    </>
  );
});
