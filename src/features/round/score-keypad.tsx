import Delete from 'lucide-react-native/icons/delete';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Grid } from '@/ui/layout/grid';
import { RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import type { ScoreAction } from './score-entry';

const KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', 'negate', '0', 'backspace'] as const;

type ScoreKeypadProps = { isNegative: boolean; onAction: (action: ScoreAction) => void };

/** The system's number pad would cover a sheet, and on iOS it has no minus sign. */
export const ScoreKeypad = memo(function ScoreKeypad({ isNegative, onAction }: ScoreKeypadProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderKey(key: (typeof KEYS)[number]) {
    if (key === 'negate') {
      return (
        <Pressable
          accessibilityRole="switch"
          accessibilityLabel={t('round.scores.negate')}
          accessibilityState={{ checked: isNegative }}
          style={[styles.key, isNegative && styles.checkedKey]}
          onPress={() => onAction({ type: key })}
        >
          <Text size="subtitle" weight="bold" color={isNegative ? 'danger' : 'text'}>
            +/−
          </Text>
        </Pressable>
      );
    }
    if (key === 'backspace') {
      return (
        <Pressable
          accessibilityLabel={t('tiles.keyboard.backspace')}
          style={styles.key}
          onPress={() => onAction({ type: key })}
        >
          <Icon icon={Delete} size={22} />
        </Pressable>
      );
    }
    return (
      <Pressable
        accessibilityLabel={key}
        style={[styles.key, styles.digitKey]}
        onPress={() => onAction({ type: 'digit', digit: key })}
      >
        <Text size="numeral" weight="semibold">
          {key}
        </Text>
      </Pressable>
    );
  }

  return (
    <>
      <Grid items={KEYS} columnCount={3} gap={6} renderItem={renderKey} />
      <Pressable
        accessibilityLabel={t('round.scores.next')}
        style={[styles.key, styles.nextKey]}
        onPress={() => onAction({ type: 'next' })}
      >
        <Text weight="bold" color="primary">
          {t('round.scores.next')}
        </Text>
      </Pressable>
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  key: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
  digitKey: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  checkedKey: { backgroundColor: colors.dangerContainer },
  nextKey: { backgroundColor: colors.primaryContainer },
}));
