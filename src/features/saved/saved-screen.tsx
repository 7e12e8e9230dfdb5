import { router } from 'expo-router';
import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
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

const INITIAL_ROW_COUNT = 5;
/** In screen heights. The list opens with few rows, and keeps more mounted once it is scrolled. */
const WINDOW_SIZES = { initial: 2, scrolled: 4 };
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: SCROLL_PAUSE_MS };

export const SavedScreen = observer(function SavedScreen() {
  const { t } = useTranslation();
  const { lastAddedId } = useStores().savedSituations;
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.saved')} />
      {/* A new situation is the first row, and a new `key` resets the scroll offset. */}
      <SavedList key={lastAddedId} />
    </Screen>
  );
});

const SavedList = observer(function SavedList() {
  const { t } = useTranslation();
  const { savedSituations, evaluations } = useStores();
  const { situations, newerRecordCount } = savedSituations;
  const [windowSize, setWindowSize] = useState(WINDOW_SIZES.initial);
  const [viewedIds] = useState(() => observable.map<string, true>());

  const handleViewableItemsChange = useCallback(
    ({ viewableItems }: { viewableItems: { key: string }[] }) =>
      runInAction(() => viewableItems.forEach(({ key }) => viewedIds.set(key, true))),
    [viewedIds],
  );
  const renderRow = useCallback<ListRenderItem<SavedSituation>>(
    ({ item, index }) => (
      <SavedRow savedSituation={item} viewedIds={index < INITIAL_ROW_COUNT ? undefined : viewedIds} />
    ),
    [viewedIds],
  );

  function handleScroll() {
    setWindowSize(WINDOW_SIZES.scrolled);
    evaluations.pauseEvaluations(SCROLL_PAUSE_MS);
  }

  return (
    <FlatList
      testID="saved-list"
      data={situations}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={3}
      windowSize={windowSize}
      viewabilityConfig={VIEWABILITY_CONFIG}
      contentContainerStyle={SCROLL_CONTENT_STYLE}
      ListHeaderComponent={
        newerRecordCount > 0 ? (
          <Notice message={t('saved.newerRecords', { recordCount: newerRecordCount })} />
        ) : undefined
      }
      ListEmptyComponent={<EmptyList />}
      onScroll={handleScroll}
      onViewableItemsChanged={handleViewableItemsChange}
    />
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
