import Delete from 'lucide-react-native/icons/delete';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTileName, Tile, TILE_HEIGHT_RATIO } from '@/components/tile';
import { type Tile as TileValue, TILE_KINDS } from '@/domain/tiles/tile';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { createStylesHook } from '@/ui/theme/themed-styles';

const COLUMN_COUNT = 9;
const KEY_PADDING = 1.5;
const COMPACT_KEY_HEIGHT = 38;
/** The keys extend this far into the screen padding on each side. */
const KEYBOARD_OUTSET = 8;
const RED_FIVE_KEYS: Partial<Record<TileValue, TileValue>> = { '5m': '0m', '5p': '0p', '5s': '0s' };

type TileKeyboardProps = {
  /** The next five is entered as a red five. */
  hasRedFive: boolean;
  canRemove: boolean;
  canEnterTile: (tile: TileValue) => boolean;
  onEnterTile: (tile: TileValue) => void;
  onToggleRedFive: () => void;
  onRemove: () => void;
};

export function TileKeyboard({
  hasRedFive,
  canRemove,
  canEnterTile,
  onEnterTile,
  onToggleRedFive,
  onRemove,
}: TileKeyboardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { contentWidth, isCompact } = useWindowLayout();
  const columnWidth = Math.floor((contentWidth + 2 * KEYBOARD_OUTSET - 1) / COLUMN_COUNT);
  const width = columnWidth - 2 * KEY_PADDING;
  const keySize = { width, height: isCompact ? COMPACT_KEY_HEIGHT : Math.floor(width * TILE_HEIGHT_RATIO) };

  return (
    <View testID="tile-keyboard" style={styles.keyboard}>
      {TILE_KINDS.map((kind) => {
        const tile = hasRedFive ? (RED_FIVE_KEYS[kind] ?? kind) : kind;
        return (
          <TileKey
            key={kind}
            tile={tile}
            {...keySize}
            isDisabled={!canEnterTile(tile)}
            onEnterTile={onEnterTile}
          />
        );
      })}
      <Pressable
        accessibilityRole="switch"
        accessibilityLabel={t('hand.redFive')}
        accessibilityState={{ checked: hasRedFive }}
        style={styles.key}
        onPress={onToggleRedFive}
      >
        <View style={[styles.functionKey, keySize, hasRedFive ? styles.activeRedKey : styles.redKey]}>
          {/* A key has a fixed size, as on the system keyboard. */}
          <Text
            allowFontScaling={false}
            size="footnote"
            weight="bold"
            color={hasRedFive ? 'onDanger' : 'danger'}
            align="center"
          >
            {`${t('hand.red')}\n5`}
          </Text>
        </View>
      </Pressable>
      <Pressable
        accessibilityLabel={t('hand.backspace')}
        isDisabled={!canRemove}
        style={styles.key}
        onPress={onRemove}
      >
        <View style={[styles.functionKey, keySize]}>
          <Icon icon={Delete} />
        </View>
      </Pressable>
    </View>
  );
}

type TileKeyProps = {
  tile: TileValue;
  width: number;
  height: number;
  isDisabled: boolean;
  onEnterTile: (tile: TileValue) => void;
};

const TileKey = memo(function TileKey({ isDisabled, onEnterTile, ...tileProps }: TileKeyProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tile } = tileProps;
  return (
    <Pressable
      accessibilityLabel={getTileName(t, tile)}
      isDisabled={isDisabled}
      // Otherwise Android fades each layer alone, and the gold edge shows through a disabled key's face.
      needsOffscreenAlphaCompositing
      style={styles.key}
      onPress={() => onEnterTile(tile)}
    >
      <Tile {...tileProps} />
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  keyboard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -KEYBOARD_OUTSET,
  },
  key: { minWidth: 0, minHeight: 0, paddingHorizontal: KEY_PADDING, paddingVertical: 2 },
  functionKey: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.surfaceVariant,
  },
  redKey: { backgroundColor: colors.dangerContainer },
  activeRedKey: { backgroundColor: colors.danger },
}));
