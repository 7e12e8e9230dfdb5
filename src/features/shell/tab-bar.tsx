import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Percent from 'lucide-react-native/icons/percent';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { CONTENT_COLUMN_STYLE, RADII, SCREEN_PADDING } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.calculator', icon: Percent },
  { routeName: 'hand', labelKey: 'tabs.hand', icon: Columns3 },
  { routeName: 'saved', labelKey: 'tabs.saved', icon: Bookmark },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: SlidersHorizontal },
] as const;

/** The width in points that the longest label needs at 100% text size. */
const MAX_LABEL_WIDTH = 60;

/** Replaces the router's tab bar, whose fixed height clips large text. */
export function TabBar({ state, insets, navigateToTab }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Yoga would resolve a percentage against the window, not against the centered column.
  const tabWidth = (useWindowLayout().contentWidth + 2 * SCREEN_PADDING) / TABS.length;
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 4) }]}>
      <View
        testID="tab-bar"
        accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
        style={styles.tabs}
      >
        {state.routes.map((route, index) => {
          const tab = TABS.find(({ routeName }) => routeName === route.name);
          if (tab === undefined) throw new Error(`TABS has no entry for route "${route.name}"`);
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Pressable
              key={route.key}
              // The role `tab` has no trait on iOS, where VoiceOver would read the tab as plain text.
              accessibilityRole={Platform.OS === 'ios' ? 'button' : 'tab'}
              accessibilityLabel={t(tab.labelKey)}
              accessibilityState={{ selected: isSelected }}
              style={[styles.tab, { width: tabWidth }]}
              onPress={() => navigateToTab(route.key)}
            >
              <View collapsable={false} style={[styles.icon, isSelected && styles.selectedIcon]}>
                <Icon icon={tab.icon} color={color} />
              </View>
              <Text
                size="footnote"
                weight={isSelected ? 'bold' : 'semibold'}
                color={color}
                maxFontSizeMultiplier={tabWidth / MAX_LABEL_WIDTH}
              >
                {t(tab.labelKey)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...CONTENT_COLUMN_STYLE, flexDirection: 'row', justifyContent: 'space-around' },
  tab: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingTop: 4,
  },
  icon: { paddingHorizontal: 16, paddingVertical: 3, overflow: 'hidden', borderRadius: RADII.pill },
  selectedIcon: { backgroundColor: colors.primaryContainer },
}));
