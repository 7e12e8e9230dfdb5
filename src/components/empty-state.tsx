import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tile as TileValue } from '@/domain/tiles/tile';
import { Text } from '@/ui/content/text';
import { Column, Row } from '@/ui/layout/stack';

import { Tile } from './tile';

type EmptyStateProps = {
  tiles: [TileValue, TileValue, TileValue];
  title?: string;
  message: string;
  /** Buttons, shown below `message`. */
  children: ReactNode;
};

const TILE_WIDTH = 56;

export function EmptyState({
  tiles: [leftTile, middleTile, rightTile],
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <Column gap={16} style={styles.container}>
      <Row gap={2}>
        <View style={styles.leftTile}>
          <Tile tile={leftTile} width={TILE_WIDTH} isDecorative />
        </View>
        <Tile tile={middleTile} width={TILE_WIDTH} isDecorative />
        <View style={styles.rightTile}>
          <Tile tile={rightTile} width={TILE_WIDTH} isDecorative />
        </View>
      </Row>
      <Column style={styles.text}>
        {title !== undefined && (
          <Text accessibilityRole="header" size="headline" weight="bold" align="center">
            {title}
          </Text>
        )}
        <Text weight="semibold" align="center">
          {message}
        </Text>
      </Column>
      <Column style={styles.actions}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 24 },
  leftTile: { transform: [{ translateY: 6 }, { rotate: '-10deg' }] },
  rightTile: { transform: [{ translateY: 6 }, { rotate: '10deg' }] },
  text: { maxWidth: 290, marginTop: 8 },
  actions: { minWidth: 200, maxWidth: '100%' },
});
