import { Redirect, router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinFacts } from '@/components/plans/format-plan';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { StackHeader } from '@/ui/layout/header';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';

import { DiscardClassGrid } from './discard-class-grid';
import { HandStatusSwitch, HandValueCard } from './hand-value-controls';
import { PlansCard } from './plans-card';

export const PushFoldScreen = observer(function PushFoldScreen() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  const { canPinPanels } = useWindowLayout();
  if (!calculator.hasCountsVerdict) return <Redirect href="/" />;

  return (
    <Screen>
      <StackHeader title={t('pushFold.title')}>
        <SituationSummary />
      </StackHeader>
      {canPinPanels && (
        <View style={styles.pinned}>
          <PlansCard />
        </View>
      )}
      <ScreenScrollView>
        {!canPinPanels && <PlansCard />}
        <HandStatusSwitch />
        <HandValueCard />
        <DiscardClassGrid />
      </ScreenScrollView>
      <Button
        label={t('common.done')}
        style={[styles.pinned, styles.doneButton]}
        onPress={() => router.back()}
      />
    </Screen>
  );
});

const SituationSummary = observer(function SituationSummary() {
  const { t } = useTranslation();
  const { calculator, draft } = useStores();
  const riichiCount = Object.values(draft.fields.opponents).filter(({ state }) => state === 'riichi').length;
  return (
    <Text size="caption" weight="semibold" color="textMuted">
      {joinFacts([
        t('counts.discards', { count: draft.fields.discardCount }),
        t('counts.tiles', { count: calculator.tileCount ?? 0 }),
        riichiCount > 0 && t('counts.riichi', { riichiCount }),
      ])}
    </Text>
  );
});

const styles = StyleSheet.create({
  pinned: { marginHorizontal: SCREEN_PADDING, marginBottom: GAP },
  doneButton: { marginTop: 6 },
});
