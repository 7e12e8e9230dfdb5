import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { GAP } from '@/ui/theme/theme';

export const AREA_TILE_GAP = 2;

export function useAreaTileWidth(): number {
  return useWindowLayout().isCompact ? 25 : 33;
}

type AreaCardProps = {
  hint: string;
  /** Replaces `hint`. */
  footer?: ReactNode;
  /** Shown beside the tiles. */
  aside?: ReactNode;
  /** By default, a row holds as many tiles as fit. */
  rowWidth?: number;
  children: ReactNode;
};

/** The entered tiles of one list, over a hint on what a tap does. */
export function AreaCard({ hint, footer, aside, rowWidth, children }: AreaCardProps) {
  const { isCompact } = useWindowLayout();
  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <View style={styles.columns}>
        <View testID="entered-tiles" style={[styles.tiles, { width: rowWidth ?? '100%' }]}>
          {children}
        </View>
        {aside}
      </View>
      {footer ?? (
        <Text size="caption" weight="semibold" color="textMuted">
          {hint}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 12 },
  compactCard: { gap: 4, paddingHorizontal: 10, paddingTop: 7, paddingBottom: 5 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: GAP },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: AREA_TILE_GAP,
    rowGap: 3,
  },
});
