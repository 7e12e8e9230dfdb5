import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import type { SavedSituation } from '@/domain/situation/saved-situation';
import { useStores } from '@/stores/stores-context';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { TabHeader } from '@/ui/layout/header';
import { Screen, SCROLL_CONTENT_STYLE } from '@/ui/layout/screen';

import { SavedRow } from './saved-row';

/** A search blocks the rendering of new rows, so none starts this soon after a scroll event. */
const SCROLL_PAUSE_MS = 200;

const renderRow: ListRenderItem<SavedSituation> = ({ item }) => <SavedRow savedSituation={item} />;

export const SavedScreen = observer(function SavedScreen() {
  const { t } = useTranslation();
  const { savedSituations, evaluations } = useStores();
  const { situations, newerRecordCount, lastAddedId } = savedSituations;
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.saved')} />
      <FlatList
        // A new situation is the first row, and a new `key` resets the scroll offset.
        key={lastAddedId}
        testID="saved-list"
        data={situations}
        renderItem={renderRow}
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={2}
        contentContainerStyle={SCROLL_CONTENT_STYLE}
        ListHeaderComponent={
          newerRecordCount > 0 ? (
            <Notice message={t('saved.newerRecords', { recordCount: newerRecordCount })} />
          ) : undefined
        }
        ListEmptyComponent={<EmptyList />}
        onScroll={() => evaluations.pauseEvaluations(SCROLL_PAUSE_MS)}
      />
    </Screen>
  );
});

const EmptyList = observer(function EmptyList() {
  const { t } = useTranslation();
  const { savedSituations } = useStores();
  switch (savedSituations.status) {
    case 'pending':
      return null;
    case 'failed':
      return (
        <EmptyState tiles={['1m', '9p', '1s']} message={t('saved.readFailed')}>
          <Button label={t('errorScreen.retry')} onPress={() => savedSituations.loadSituations()} />
        </EmptyState>
      );
    case 'loaded':
      return (
        <EmptyState tiles={['5z', '6z', '7z']} message={t('saved.empty')}>
          <Button label={t('saved.openCalculator')} onPress={() => router.navigate('/')} />
        </EmptyState>
      );
  }
});
