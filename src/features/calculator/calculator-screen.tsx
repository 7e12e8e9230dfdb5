import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useSectionGap } from '@/components/use-section-gap';
import { useStores } from '@/stores/stores-context';
import { Screen } from '@/ui/layout/screen';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { SCREEN_PADDING } from '@/ui/theme/theme';

import { ActionRow } from './action-row';
import { ModeSwitch, OpponentsOrRequiredCount } from './inputs/mode-controls';
import { SeatAndCallsRow } from './inputs/seat-and-calls-row';
import { StepperCard } from './inputs/stepper-card';
import { formatResultAnnouncement } from './result/format-result';
import { ResultAnnouncer } from './result/result-announcer';
import { ResultCard } from './result/result-card';
import { usePulse } from './use-pulse';

/** Centers the calculator on a tablet instead of stretching the card. */
const MAX_TABLET_HEIGHT = 730;

export function CalculatorScreen() {
  const { t } = useTranslation();
  const stores = useStores();
  const { canPinPanels, isCompact, isTablet, textScale } = useWindowLayout();
  const { pulseStyle, startPulse } = usePulse();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const gap = useSectionGap();

  function calculateResult() {
    // A result that is already shown does not change, so `ResultAnnouncer` would stay silent.
    if (stores.calculator.isResultShown) {
      AccessibilityInfo.announceForAccessibility(formatResultAnnouncement(t, stores) ?? t('result.pending'));
    }
    stores.draft.showResult();
    startPulse();
    if (!canPinPanels) scrollViewRef.current?.scrollTo({ y: 0 });
  }

  const resultCard = (
    <Animated.View style={[canPinPanels && styles.pinnedCard, pulseStyle]}>
      <ResultCard />
    </Animated.View>
  );

  return (
    <Screen isTab>
      <View
        style={[
          styles.layout,
          { gap, paddingBottom: gap },
          isTablet && { maxHeight: MAX_TABLET_HEIGHT * textScale },
        ]}
      >
        {canPinPanels && resultCard}
        <ScrollView
          ref={scrollViewRef}
          testID="calculator-controls"
          alwaysBounceVertical={false}
          persistentScrollbar
          style={styles.scrollView}
          contentContainerStyle={[styles.controls, { gap }]}
          onLayout={() => scrollViewRef.current?.flashScrollIndicators()}
        >
          <ModeSwitch />
          {!canPinPanels && resultCard}
          <OpponentsOrRequiredCount />
          {/* In a compact window the controls overflow, so the least used ones come last. */}
          {!isCompact && <SeatAndCallsRow />}
          <StepperCard />
          {isCompact && <SeatAndCallsRow />}
        </ScrollView>
        <ActionRow onCalculate={calculateResult} />
      </View>
      <ResultAnnouncer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, marginVertical: 'auto', paddingTop: 4 },
  pinnedCard: { flexGrow: 1, marginHorizontal: SCREEN_PADDING },
  scrollView: { flexGrow: 0 },
  controls: { paddingHorizontal: SCREEN_PADDING },
});
