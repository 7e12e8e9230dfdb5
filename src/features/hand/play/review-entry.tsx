import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Card } from '@/ui/layout/card';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

/** Opens Review, once a discard has been played. */
export const ReviewEntry = observer(function ReviewEntry() {
  const { t } = useTranslation();
  const { draft, review } = useStores();
  const { isCompact } = useWindowLayout();
  if (draft.playedTurns.length === 0) return null;

  const { summary } = review;
  const caption =
    summary === null || summary.decisionCount === 0
      ? t('counts.discardedTiles', { count: draft.playedTurns.length })
      : t('hand.review.summary', { bestCount: summary.bestCount, count: summary.decisionCount });
  return (
    <Card>
      <Pressable
        accessibilityLabel={`${t('hand.review.title')}, ${caption}`}
        style={[styles.entry, !isCompact && styles.regularEntry]}
        onPress={() => router.navigate('/review')}
      >
        <Icon icon={ListChecks} />
        <View style={styles.text}>
          <Text weight="bold">{t('hand.review.title')}</Text>
          <Text size="caption" weight="semibold" color="textMuted">
            {caption}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Pressable>
    </Card>
  );
});

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingRight: 9,
    paddingVertical: 3,
  },
  regularEntry: { minHeight: 52 },
  text: { flex: 1 },
});
