import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { PlayedTurn } from '@/domain/situation/turn-history';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Card, Divider } from '@/ui/layout/card';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { formatTurnLabel } from './describe-turn';
import { TURN_ROW_STYLE, TurnSummary } from './turn-summary';

/** Two digits at 100% text size. */
const NUMBER_WIDTH = 20;

/** The played turns, latest first. */
export const TurnList = observer(function TurnList() {
  const { playedTurns } = useStores().draft;
  const rows = playedTurns.map((turn, turnIndex) => (
    <TurnRow key={turnIndex} turn={turn} turnIndex={turnIndex} />
  ));
  return <Card>{rows.reverse()}</Card>;
});

const TurnRow = observer(function TurnRow({ turn, turnIndex }: { turn: PlayedTurn; turnIndex: number }) {
  const { t } = useTranslation();
  const { textScale } = useWindowLayout();
  const review = useStores().review.getReview(turn);
  return (
    <>
      <Pressable
        accessibilityLabel={formatTurnLabel(t, { turn, review })}
        accessibilityHint={t('review.turnHint')}
        isRepeatable={false}
        style={TURN_ROW_STYLE}
        onPress={() => router.navigate({ pathname: '/review/[turnIndex]', params: { turnIndex } })}
      >
        <Text weight="bold" color="textMuted" align="center" style={{ width: NUMBER_WIDTH * textScale }}>
          {turn.situation.discardCount}
        </Text>
        <TurnSummary turn={turn} review={review} />
      </Pressable>
      {turnIndex > 0 && <Divider />}
    </>
  );
});
