import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStores } from '@/stores/stores-context';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Row } from '@/ui/layout/stack';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';

export const ActionRow = observer(function ActionRow() {
  const { t } = useTranslation();
  const { calculator, results } = useStores();
  return (
    <Row canWrap style={styles.row}>
      <IconButton
        icon={RotateCcw}
        label={t('calculator.reset')}
        labelPosition="below"
        onPress={() => calculator.resetInputs()}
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
        isDisabled={results.hasConflict}
        onPress={() => router.navigate('/trend')}
      />
      <Button
        label={t('calculator.calculate')}
        style={styles.calculate}
        onPress={() => calculator.showResult()}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'space-around', paddingHorizontal: SCREEN_PADDING, paddingVertical: GAP },
  calculate: { flexGrow: 1 },
});
