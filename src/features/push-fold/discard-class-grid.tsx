import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { setAssumptions } from '@/domain/situation/commands/calculator';
import { DISCARD_CLASSES, type DiscardClass } from '@/domain/situation/hand-assumptions';
import { formatPercent } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Choice } from '@/ui/controls/choice';
import { Grid } from '@/ui/layout/grid';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

export const DiscardClassGrid = observer(function DiscardClassGrid() {
  const { t } = useTranslation();
  const { calculator, draft } = useStores();
  const { discardRisks } = calculator;
  return (
    <>
      <Text
        accessibilityRole="header"
        size="caption"
        weight="semibold"
        color="textMuted"
        style={styles.title}
      >
        {t('pushFold.discardClassTitle')}
      </Text>
      {discardRisks && (
        <ClassChoices discardRisks={discardRisks} selectedClass={draft.fields.assumptions.discardClass} />
      )}
    </>
  );
});

type ClassChoicesProps = { discardRisks: Record<DiscardClass, number>; selectedClass: DiscardClass };

const ClassChoices = memo(function ClassChoices({ discardRisks, selectedClass }: ClassChoicesProps) {
  const { isStacked } = useWindowLayout();
  return (
    <Grid
      items={DISCARD_CLASSES}
      columnCount={isStacked ? 2 : 3}
      gap={6}
      renderItem={(discardClass) => (
        <ClassChoice
          discardClass={discardClass}
          risk={formatPercent(discardRisks[discardClass])}
          isSelected={discardClass === selectedClass}
        />
      )}
    />
  );
});

type ClassChoiceProps = { discardClass: DiscardClass; risk: string; isSelected: boolean };

const ClassChoice = memo(function ClassChoice({ discardClass, risk, isSelected }: ClassChoiceProps) {
  const { t } = useTranslation();
  const { draft } = useStores();
  const name = t(`discardClasses.${discardClass}`);
  return (
    <Choice
      accessibilityLabel={`${name}: ${risk}`}
      isSelected={isSelected}
      style={styles.choice}
      onPress={() => draft.applyCommand(setAssumptions, { discardClass })}
    >
      <Text size="caption" weight="semibold" color={isSelected ? 'onPrimary' : 'textMuted'}>
        {name}
      </Text>
      <Text weight="bold" color={isSelected ? 'onPrimary' : 'text'}>
        {risk}
      </Text>
    </Choice>
  );
});

const styles = StyleSheet.create({
  title: { paddingHorizontal: 2 },
  choice: { paddingLeft: 10, paddingRight: 2, paddingVertical: 3 },
});
