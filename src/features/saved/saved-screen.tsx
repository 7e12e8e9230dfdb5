import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { EmptyState } from '@/components/empty-state';
import { useStores } from '@/stores/stores-context';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { TabHeader } from '@/ui/layout/header';
import { Screen, SCROLL_CONTENT_STYLE } from '@/ui/layout/screen';
import { ANIMATION_TIMING } from '@/ui/theme/theme';

import { SavedRow } from './saved-row';

const ROW_TRANSITION = LinearTransition.duration(ANIMATION_TIMING.duration);

export const SavedScreen = observer(function SavedScreen() {
  const { t } = useTranslation();
  const { situations, isLoaded, newerRecordCount } = useStores().savedSituations;
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.saved')} />
      <Animated.FlatList
        data={situations}
        keyExtractor={(situation) => situation.id}
        renderItem={({ item }) => <SavedRow situation={item} />}
        initialNumToRender={8}
        windowSize={7}
        itemLayoutAnimation={ROW_TRANSITION}
        contentContainerStyle={SCROLL_CONTENT_STYLE}
        ListHeaderComponent={
          newerRecordCount > 0 ? (
            <Notice message={t('saved.newerRecords', { recordCount: newerRecordCount })} />
          ) : undefined
        }
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState tiles={['5z', '6z', '7z']} message={t('saved.empty')}>
              <Button label={t('saved.openCalculator')} onPress={() => router.navigate('/')} />
            </EmptyState>
          ) : undefined
        }
      />
    </Screen>
  );
});
