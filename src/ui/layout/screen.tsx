import { type ReactNode, useLayoutEffect, useReducer } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE, GAP, SCREEN_PADDING } from '../theme/theme';
import { createStylesHook } from '../theme/themed-styles';

type ScreenProps = {
  /** The tab bar applies the bottom inset, so a tab's screen must not. */
  isTab?: boolean;
  children: ReactNode;
};

/** The root of every screen: background, safe-area insets and the centered column on tablets. */
export function Screen({ isTab, children }: ScreenProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.screen, padding]}>
      <View style={styles.column}>{children}</View>
      <EffectFlusher />
    </View>
  );
}

/**
 * When a hidden screen is shown again, its observers resubscribe in passive effects, which React would run after
 * a frame with the old values. An update in a layout effect makes React run them before that frame.
 */
function EffectFlusher() {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useLayoutEffect(() => forceRender(), []);
  return null;
}

/** The scrolling part of a screen. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  return <ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>{children}</ScrollView>;
}

export const SCROLL_CONTENT_STYLE = {
  flexGrow: 1,
  gap: GAP,
  paddingHorizontal: SCREEN_PADDING,
  paddingBottom: GAP,
};

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { ...CONTENT_COLUMN_STYLE, flex: 1 },
}));
