import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NextRoundSheet } from '@/components/next-round-sheet';
import { startNextRound } from '@/domain/situation/commands/round';
import { useStores } from '@/stores/stores-context';
import { Button } from '@/ui/controls/button';
import { StackHeader } from '@/ui/layout/header';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';
import { Row } from '@/ui/layout/stack';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';

import { PlacementCard } from './placement-card';
import { RoundCounters } from './round-counters';
import { ScoreSection } from './score-section';
import { RoundSection, SeatSection } from './wind-sections';

export function RoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('round.title')} />
      <ScreenScrollView>
        <PlacementCard />
        <RoundSection />
        <SeatSection />
        <ScoreSection />
        <RoundCounters />
      </ScreenScrollView>
      <Row style={styles.actions}>
        <NextRoundButton />
        <Button label={t('common.done')} style={styles.button} onPress={() => router.back()} />
      </Row>
    </Screen>
  );
}

function NextRoundButton() {
  const { t } = useTranslation();
  const { draft } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('round.next.title')}
        tone="secondary"
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NextRoundSheet
          onSelect={(result) => draft.replaceSituation(startNextRound(draft.situation, result), 'nextRound')}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch', paddingHorizontal: SCREEN_PADDING, paddingVertical: GAP },
  button: { flex: 1 },
});
