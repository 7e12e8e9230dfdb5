import { View, type ViewProps } from 'react-native';

import { GAP, RADII, SCREEN_PADDING } from '../theme/theme';
import { createStylesHook } from '../theme/themed-styles';

/** Without `isPadded`, the children reach the edges, as the rows of a list do. */
export function Card({ isPadded, style, ...props }: ViewProps & { isPadded?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: GAP, padding: SCREEN_PADDING },
  divider: { height: 1, backgroundColor: colors.border },
}));
