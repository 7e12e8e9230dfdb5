import { Redirect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countRiichiOpponents } from '@/domain/situation/opponents';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { StackHeader } from '@/ui/layout/header';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';

import { DiscardClassGrid } from './discard-class-grid';
import { HandValueControls } from './hand-value-controls';
import { VerdictCard } from './verdict-card';

export const PushFoldScreen = observer(function PushFoldScreen() {
  const { t } = useTranslation();
  const { calculator, results } = useStores();
  const { canPinPanels } = useWindowLayout();
  if (results.pushFold === null) return <Redirect href="/" />;

  const riichiCount = countRiichiOpponents(calculator.fields.opponents);
  const situationParts = [
    t('counts.discards', { count: calculator.fields.discardCount }),
    t('counts.tiles', { count: calculator.tileCount }),
    ...(riichiCount > 0 ? [t('counts.riichi', { riichiCount })] : []),
  ];
  const verdictCard = <VerdictCard result={results.pushFold} />;

  return (
    <Screen>
      <StackHeader title={t('pushFold.title')}>
        <Text size="caption" weight="semibold" color="textMuted">
          {situationParts.join(' · ')}
        </Text>
      </StackHeader>
      {canPinPanels && <View style={styles.pinnedCard}>{verdictCard}</View>}
      <ScreenScrollView>
        {!canPinPanels && verdictCard}
        <HandValueControls />
        <DiscardClassGrid />
      </ScreenScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({ pinnedCard: { paddingHorizontal: SCREEN_PADDING, paddingBottom: GAP } });
