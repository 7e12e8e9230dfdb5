import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { mapValues } from 'remeda';

import { usePreferences } from './preferences';
import { COLOR_SCHEMES, type Colors } from './theme';

export function useColors(): Colors {
  return COLOR_SCHEMES[usePreferences().colorScheme];
}

/** Builds one style sheet for each color scheme and returns a hook that selects the current one. */
export function createStylesHook<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = mapValues(COLOR_SCHEMES, (colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return styleSheets[usePreferences().colorScheme];
  };
}
