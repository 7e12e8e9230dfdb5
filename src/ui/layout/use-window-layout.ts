import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../theme/theme';

/** Limits in points at 100% text size. Heights exclude the system bars. */
const MIN_REGULAR_HEIGHT = 760;
const MIN_PINNING_HEIGHT = 460;
const MIN_ROW_WIDTH = 300;

type WindowLayout = {
  /** Width inside the screen padding. */
  contentWidth: number;
  /** Height between the system bars, divided by `textScale`. */
  scaledHeight: number;
  /** The window is wider than the content column. */
  isTablet: boolean;
  /** The system's text scale, at least 1. */
  textScale: number;
  /** The full-size result card and the controls do not fit together. */
  isCompact: boolean;
  /** False if the scroll view beside a pinned panel would be too short to use. */
  canPinPanels: boolean;
  /** The text is so large for the width that side-by-side items must be stacked. */
  isStacked: boolean;
};

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // Smaller text does not shrink touch targets, so a `fontScale` below 1 changes no layout.
  const textScale = Math.max(fontScale, 1);
  const columnWidth = Math.min(width, MAX_CONTENT_WIDTH);
  const scaledHeight = (height - insets.top - insets.bottom) / textScale;
  return {
    contentWidth: columnWidth - 2 * SCREEN_PADDING,
    scaledHeight,
    isTablet: width > MAX_CONTENT_WIDTH,
    textScale,
    isCompact: scaledHeight < MIN_REGULAR_HEIGHT,
    canPinPanels: scaledHeight >= MIN_PINNING_HEIGHT,
    isStacked: columnWidth / textScale < MIN_ROW_WIDTH,
  };
}
