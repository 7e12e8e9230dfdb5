import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OutcomeBar } from '@/components/outcome-bar';
import { useStores } from '@/stores/stores-context';
import { StackedBar } from '@/ui/chart/stacked-bar';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Row } from '@/ui/layout/stack';
import { TEXT_SIZES } from '@/ui/theme/theme';

/** The bar of the large number, or the reason why a rate is 0.0%. Both have the same height. */
export function ResultBar() {
  return (
    <View style={styles.container}>
      <BarOrHint />
    </View>
  );
}

const BarOrHint = observer(function BarOrHint() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  const { hint, resultKind } = calculator;
  const probability = calculator.probability ?? 0;

  if (hint !== null) {
    return (
      <Row gap={6}>
        <Icon icon={Info} size={16} color="resultAccent" />
        <Row isFlexible canWrap gap={4} style={styles.hint}>
          <Text size="label" weight="bold" color="resultAccent">
            {t(`hints.${hint}`)}
          </Text>
          {hint === 'noDraws' && probability > 0 && (
            <Text size="label" weight="semibold" color="resultText">
              {t('hints.ronOnly')}
            </Text>
          )}
        </Row>
      </Row>
    );
  }
  if (resultKind === 'iishanten' || resultKind === 'target') {
    return <StackedBar segments={[{ color: 'resultAccent', fraction: probability }]} />;
  }
  if (resultKind === 'win') return <StackedBar segments={[{ color: 'resultAccent', fraction: 1 }]} />;
  return <OutcomeBar outcomes={calculator.pushPlan?.outcomes ?? null} />;
});

const styles = StyleSheet.create({
  container: { minHeight: TEXT_SIZES.label.lineHeight, justifyContent: 'center' },
  hint: { rowGap: 0 },
});
