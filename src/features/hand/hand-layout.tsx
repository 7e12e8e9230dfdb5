import { type ReactNode, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { useSectionGap } from '@/components/use-section-gap';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { RADII, SCREEN_PADDING } from '@/ui/theme/theme';

/** The `contentWidth` of a phone that is 360 points wide. */
const MIN_FULL_LABEL_WIDTH = 332;

/** Whether the tab must use its short labels. */
export function useIsNarrow(): boolean {
  return useWindowLayout().contentWidth < MIN_FULL_LABEL_WIDTH;
}

type ScrollSectionProps = {
  /** Keeps the end of the content visible as it grows. */
  followsEnd?: boolean;
  children: ReactNode;
};

/** The part of the tab that takes the height which the pinned controls leave. */
export function ScrollSection({ followsEnd, children }: ScrollSectionProps) {
  const gap = useSectionGap();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      testID="hand-scroll-section"
      alwaysBounceVertical={false}
      style={styles.scrollView}
      contentContainerStyle={{ gap }}
      onContentSizeChange={
        followsEnd ? () => scrollViewRef.current?.scrollToEnd({ animated: false }) : undefined
      }
    >
      {children}
    </ScrollView>
  );
}

export function PinnedSection({ children }: { children: ReactNode }) {
  const gap = useSectionGap();
  return <View style={[styles.section, { gap, paddingTop: gap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: SCREEN_PADDING, borderRadius: RADII.control },
  section: { paddingHorizontal: SCREEN_PADDING },
});
