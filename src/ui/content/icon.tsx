import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/theme';
import { useColors } from '../theme/themed-styles';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName };

/** A decorative icon; the control or text beside it carries the label. */
export const Icon = memo(function Icon({ icon: IconComponent, size = 20, color = 'text' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <IconComponent size={size} color={colors[color]} />
    </View>
  );
});
