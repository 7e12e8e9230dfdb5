import Delete from 'lucide-react-native/icons/delete';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from 'remeda';

import { type Tile as TileValue, TILE_KINDS } from '@/domain/tiles/tile';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { useStableCallback } from '@/ui/controls/use-stable-callback';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { getTileName, Tile } from './tile';

const COLUMN_COUNT = 9;
const KEY_PADDING = 1.5;
const MIN_KEY_HEIGHT = 33;
const MAX_KEY_ASPECT_RATIO = 1.25;
const KEY_SHARE_OF_WINDOW_HEIGHT = 0.057;
/** The keys extend this far into the screen padding on each side. */
const KEYBOARD_OUTSET = 8;
const RED_FIVE_KEYS: Partial<Record<TileValue, TileValue>> = { '5m': '0m', '5p': '0p', '5s': '0s' };

/** While `hasRedFive` is true, the three fives are red fives. A chi uses it for a five that is not its key. */
type TileKeyboardProps = {
  canEnterTile: (tile: TileValue, hasRedFive: boolean) => boolean;
  canRemove: boolean;
  /** Whether a double tap enters two tiles; true by default. */
  isRepeatable?: boolean;
  onEnterTile: (tile: TileValue, hasRedFive: boolean) => void;
  onRemove: () => void;
};

/** A key for each tile kind, a red-five switch and a backspace. Only keys whose state changes re-render. */
export function TileKeyboard({
  canEnterTile,
  canRemove,
  isRepeatable,
  onEnterTile,
  onRemove,
}: TileKeyboardProps) {
  const styles = useStyles();
  const keySize = useKeySize();
  const [hasRedFive, setHasRedFive] = useState(false);
  const removeTile = useStableCallback(onRemove);
  const enterTile = useStableCallback((tile: TileValue) => {
    onEnterTile(tile, hasRedFive);
    setHasRedFive(false);
  });

  return (
    <View testID="tile-keyboard" style={styles.keyboard}>
      {TILE_KINDS.map((kind) => {
        const tile = hasRedFive ? (RED_FIVE_KEYS[kind] ?? kind) : kind;
        const isDisabled = !canEnterTile(tile, hasRedFive);
        return (
          <TileKey
            key={kind}
            tile={tile}
            {...keySize}
            isDisabled={isDisabled}
            isRepeatable={isRepeatable}
            onPress={enterTile}
          />
        );
      })}
      <RedFiveKey {...keySize} isChecked={hasRedFive} onChange={setHasRedFive} />
      <BackspaceKey {...keySize} isDisabled={!canRemove} onPress={removeTile} />
    </View>
  );
}

type KeySize = { width: number; height: number };

function useKeySize(): KeySize {
  const { contentWidth } = useWindowLayout();
  const windowHeight = useWindowDimensions().height;
  const width = Math.floor((contentWidth + 2 * KEYBOARD_OUTSET - 1) / COLUMN_COUNT) - 2 * KEY_PADDING;
  const heightLimits = { min: MIN_KEY_HEIGHT, max: width * MAX_KEY_ASPECT_RATIO };
  return { width, height: Math.floor(clamp(windowHeight * KEY_SHARE_OF_WINDOW_HEIGHT, heightLimits)) };
}

type TileKeyProps = KeySize & {
  tile: TileValue;
  isDisabled: boolean;
  isRepeatable?: boolean;
  onPress: (tile: TileValue) => void;
};

const TileKey = memo(function TileKey({ tile, width, height, onPress, ...props }: TileKeyProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      accessibilityLabel={getTileName(t, tile)}
      // Otherwise Android fades each layer separately, and the border shows through a disabled key's face.
      needsOffscreenAlphaCompositing
      style={useStyles().key}
      onPress={() => onPress(tile)}
      {...props}
    >
      <Tile tile={tile} width={width} height={height} />
    </Pressable>
  );
});

type RedFiveKeyProps = KeySize & { isChecked: boolean; onChange: (isChecked: boolean) => void };

const RedFiveKey = memo(function RedFiveKey({ isChecked, onChange, ...size }: RedFiveKeyProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      accessibilityRole="switch"
      accessibilityLabel={t('tiles.keyboard.redFive')}
      accessibilityState={{ checked: isChecked }}
      style={styles.key}
      onPress={() => onChange(!isChecked)}
    >
      <View style={[styles.functionKey, size, isChecked ? styles.checkedRedKey : styles.redKey]}>
        {/* A key has a fixed size, as on the system keyboard. */}
        <Text
          allowFontScaling={false}
          size="footnote"
          weight="bold"
          color={isChecked ? 'onDanger' : 'danger'}
          align="center"
        >
          {`${t('tiles.keyboard.red')}\n5`}
        </Text>
      </View>
    </Pressable>
  );
});

type BackspaceKeyProps = KeySize & { isDisabled: boolean; onPress: () => void };

const BackspaceKey = memo(function BackspaceKey({ width, height, ...props }: BackspaceKeyProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable accessibilityLabel={t('tiles.keyboard.backspace')} style={styles.key} {...props}>
      <View style={[styles.functionKey, { width, height }]}>
        <Icon icon={Delete} />
      </View>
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
  checkedRedKey: { backgroundColor: colors.danger },
}));
