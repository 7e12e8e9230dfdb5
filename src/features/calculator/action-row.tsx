import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DEFAULT_SITUATION } from '@/domain/situation/situation';
import { useStores } from '@/stores/stores-context';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { SCREEN_PADDING } from '@/ui/theme/theme';

export const ActionRow = observer(function ActionRow({ onCalculate }: { onCalculate: () => void }) {
  const { t } = useTranslation();
  const { calculator, draft, results } = useStores();
  const { isCompact } = useWindowLayout();
  return (
    <Row canWrap style={styles.row}>
      <IconButton
        icon={RotateCcw}
        label={t('calculator.reset')}
        labelPosition="below"
        onPress={() => draft.replaceSituation(DEFAULT_SITUATION, 'reset')}
      />
      <IconButton
        icon={BookmarkPlus}
        label={t('common.save')}
        labelPosition="below"
        isDisabled={results.hasConflict}
        onPress={() => router.navigate('/save')}
      />
      <IconButton
        icon={TrendingDown}
        label={t('trend.title')}
        labelPosition="below"
        isDisabled={!calculator.hasTrend}
        onPress={() => router.navigate('/trend')}
      />
      <Button
        label={t('calculator.calculate')}
        style={[styles.calculate, isCompact && styles.compactCalculate]}
        onPress={onCalculate}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'space-around', paddingHorizontal: SCREEN_PADDING },
  calculate: { flexGrow: 1 },
  compactCalculate: { minHeight: 48 },
});
