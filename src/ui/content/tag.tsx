import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Row } from '../layout/stack';
import { RADII, type Tone, TONES } from '../theme/theme';
import { useColors } from '../theme/themed-styles';

type TagProps = { label: string; tone?: Tone; trailingIcon?: LucideIcon; isLarge?: boolean };

export function Tag({ label, tone = 'muted', trailingIcon, isLarge }: TagProps) {
  const colors = useColors();
  const { background, text } = TONES[tone];
  return (
    <Row gap={3} style={[styles.tag, isLarge && styles.large, { backgroundColor: colors[background] }]}>
      <Text size={isLarge ? 'label' : 'footnote'} weight="bold" color={text}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={12} color={text} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADII.control },
  large: { paddingHorizontal: 10, paddingVertical: 3 },
});
