import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/button-row';
import { NextRoundSheet } from '@/components/next-round-sheet';
import { startNextRound } from '@/domain/situation/commands/round';
import { useStores } from '@/stores/stores-context';
import { StackHeader } from '@/ui/layout/header';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';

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
      <RoundActions />
    </Screen>
  );
}

function RoundActions() {
  const { t } = useTranslation();
  const { draft } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ButtonRow
        buttons={[
          { label: t('round.next.title'), tone: 'secondary', onPress: () => setIsSheetOpen(true) },
          { label: t('common.done'), onPress: () => router.back() },
        ]}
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
