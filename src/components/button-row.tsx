import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/controls/button';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';

/** Buttons of equal width at the bottom of a screen. They wrap at large text sizes. */
export function ButtonRow({ buttons }: { buttons: ComponentProps<typeof Button>[] }) {
  const { isStacked } = useWindowLayout();
  return (
    <Row canWrap style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={isStacked ? styles.contentWidth : styles.equalWidth} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_PADDING, paddingVertical: GAP },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, maxWidth: '100%' },
});
