import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { RADII, type Tone, TONES } from '../theme/theme';
import { useColors } from '../theme/themed-styles';

type TagProps = { label: string; tone?: Tone; trailingIcon?: LucideIcon; isLarge?: boolean };

export const Tag = memo(function Tag({ label, tone = 'muted', trailingIcon, isLarge }: TagProps) {
  const colors = useColors();
  const { background, text } = TONES[tone];
  return (
    <View style={[styles.tag, isLarge && styles.large, { backgroundColor: colors[background] }]}>
      <Text size={isLarge ? 'label' : 'footnote'} weight="bold" color={text}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={12} color={text} />}
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.control,
  },
  large: { paddingHorizontal: 10, paddingVertical: 3 },
});
