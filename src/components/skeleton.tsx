import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

type SkeletonProps = { isShown: boolean; variant?: 'card' | 'result'; children: ReactNode };

/** While `isShown` is true, an empty card of the same size replaces `children`. */
export function Skeleton({ isShown, variant = 'card', children }: SkeletonProps) {
  const styles = useStyles();
  return (
    <View style={isShown && styles[variant]}>
      <View aria-hidden={isShown} collapsable={false} style={isShown && styles.hidden}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface },
  result: { borderRadius: RADII.resultCard, backgroundColor: colors.resultBackground },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
