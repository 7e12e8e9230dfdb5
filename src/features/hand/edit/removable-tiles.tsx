import { observer } from 'mobx-react-lite';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getTileName, Tile } from '@/components/tile';
import { removeFromHand } from '@/domain/situation/commands/hand-edits';
import { sortTiles, type Tile as TileValue } from '@/domain/tiles/tile';
import { useStores } from '@/stores/stores-context';
import { Pressable } from '@/ui/controls/pressable';
import { useStableCallback } from '@/ui/controls/use-stable-callback';

type RemoveButtonProps = {
  name: string;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  children: ReactNode;
};

/** A picture of tiles that removes them when pressed. */
export function RemoveButton({ name, style, ...props }: RemoveButtonProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      accessibilityLabel={t('tiles.remove', { name })}
      isRepeatable={false}
      style={[styles.button, style]}
      {...props}
    />
  );
}

type RemovableTilesProps = {
  tiles: TileValue[];
  tileWidth: number;
  /** Receives the index in `tiles` of the pressed tile's last copy. */
  onRemove: (index: number) => void;
};

/** `tiles` in sorted order. Inserting one re-renders no other. */
export function RemovableTiles({ tiles, tileWidth, onRemove }: RemovableTilesProps) {
  const removeTile = useStableCallback((tile: TileValue) => onRemove(tiles.lastIndexOf(tile)));
  return sortTiles(tiles).map((tile, index, sortedTiles) => (
    <RemovableTile
      key={`${tile} ${index - sortedTiles.indexOf(tile)}`}
      tile={tile}
      width={tileWidth}
      onRemove={removeTile}
    />
  ));
}

export const RemovableHandTiles = observer(function RemovableHandTiles({ tileWidth }: { tileWidth: number }) {
  const { draft } = useStores();
  return (
    <RemovableTiles
      tiles={draft.fields.hand.concealedTiles}
      tileWidth={tileWidth}
      onRemove={(index) => draft.applyCommand(removeFromHand, 'concealedTiles', index)}
    />
  );
});

type RemovableTileProps = { tile: TileValue; width: number; onRemove: (tile: TileValue) => void };

const RemovableTile = memo(function RemovableTile({ tile, width, onRemove }: RemovableTileProps) {
  const { t } = useTranslation();
  return (
    <RemoveButton name={getTileName(t, tile)} onPress={() => onRemove(tile)}>
      <Tile tile={tile} width={width} />
    </RemoveButton>
  );
});

const styles = StyleSheet.create({ button: { minWidth: 0, minHeight: 0 } });
