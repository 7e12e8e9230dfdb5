import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DISCARD_CLASSES } from '@/domain/situation/hand-assumptions';
import { formatPercent } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Choice } from '@/ui/controls/choice';
import { Grid } from '@/ui/layout/grid';
import { Section } from '@/ui/layout/section';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

export const DiscardClassGrid = observer(function DiscardClassGrid() {
  const { t } = useTranslation();
  const { calculator, results } = useStores();
  const { isStacked } = useWindowLayout();
  const selectedClass = calculator.fields.pushFoldInputs.discardClass;
  const { discardRisks } = results;

  return (
    <Section title={t('pushFold.discardClassTitle')}>
      <Grid
        items={DISCARD_CLASSES}
        columnCount={isStacked ? 2 : 3}
        gap={6}
        renderItem={(discardClass) => {
          const name = t(`discardClasses.${discardClass}`);
          const risk = formatPercent(discardRisks[discardClass]);
          const isSelected = discardClass === selectedClass;
          return (
            <Choice
              accessibilityLabel={`${name}: ${risk}`}
              isSelected={isSelected}
              style={styles.choice}
              onPress={() => calculator.updatePushFoldInputs({ discardClass })}
            >
              <Text size="caption" weight="semibold" color={isSelected ? 'onPrimary' : 'textMuted'}>
                {name}
              </Text>
              <Text weight="bold" color={isSelected ? 'onPrimary' : 'text'}>
                {risk}
              </Text>
            </Choice>
          );
        }}
      />
    </Section>
  );
});

const styles = StyleSheet.create({ choice: { paddingLeft: 10, paddingRight: 4, paddingVertical: 6 } });
