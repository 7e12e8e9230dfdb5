import { useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { Screen } from '@/ui/layout/screen';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';

import { ActionRow } from './action-row';
import { CountSteppers } from './count-steppers';
import { ResultAnnouncer } from './result-announcer';
import { ResultCard } from './result-card';
import { TableControls } from './table-controls';
import { UndoToast } from './undo-toast';

/** Centers the calculator on a tablet instead of stretching the card. */
const MAX_TABLET_HEIGHT = 730;

export function CalculatorScreen() {
  const { canPinPanels, isTablet, textScale } = useWindowLayout();
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  // The most used steppers are last, so controls that overflow start scrolled to the end.
  function scrollToSteppers() {
    if (canPinPanels) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen isTab>
      <View style={[styles.layout, isTablet && { maxHeight: MAX_TABLET_HEIGHT * textScale }]}>
        {canPinPanels && (
          <View style={styles.pinnedCard}>
            <ResultCard />
          </View>
        )}
        <ScrollView
          ref={scrollViewRef}
          testID="calculator-controls"
          alwaysBounceVertical={false}
          persistentScrollbar
          style={styles.scrollView}
          contentContainerStyle={styles.controls}
          onLayout={scrollToSteppers}
          onContentSizeChange={scrollToSteppers}
        >
          {!canPinPanels && <ResultCard />}
          <TableControls />
          <CountSteppers />
        </ScrollView>
        <ActionRow />
        <UndoToast />
      </View>
      <ResultAnnouncer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, marginVertical: 'auto', paddingTop: 4 },
  pinnedCard: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: GAP },
  scrollView: { flexGrow: 0 },
  controls: { gap: GAP, paddingHorizontal: SCREEN_PADDING },
});
