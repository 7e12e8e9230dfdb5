import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/content/icon';
import { LabelWithCaption } from '@/ui/content/label-with-caption';
import { Pressable } from '@/ui/controls/pressable';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';

export function LinkRow({ label, caption, href }: { label: string; caption: string; href: Href }) {
  return (
    <Pressable
      accessibilityLabel={label}
      accessibilityHint={caption}
      style={styles.row}
      onPress={() => router.navigate(href)}
    >
      <LabelWithCaption label={label} caption={caption} />
      <Icon icon={ChevronRight} color="textMuted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP,
    padding: SCREEN_PADDING,
  },
});
