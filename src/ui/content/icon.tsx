import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/theme';
import { useColors } from '../theme/themed-styles';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName };

/** A decorative icon; the control or text beside it has the accessibility label. */
export const Icon = memo(function Icon({ icon: IconComponent, size = 20, color = 'text' }: IconProps) {
  return <IconComponent aria-hidden size={size} color={useColors()[color]} style={styles.icon} />;
});

const styles = StyleSheet.create({ icon: { flexShrink: 0, pointerEvents: 'none' } });
