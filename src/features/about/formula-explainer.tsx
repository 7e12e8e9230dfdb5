import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deriveCountsInputs } from '@/domain/advice/model-inputs';
import { hasTileCountConflict } from '@/domain/odds/odds-inputs';
import { calculateWinSteps, type WinStep } from '@/domain/odds/win-steps';
import { type Mode, MODES } from '@/domain/situation/manual-counts';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { Notice } from '@/ui/feedback/notice';
import { Card } from '@/ui/layout/card';
import { Column, Row } from '@/ui/layout/stack';
import { TableScrollView } from '@/ui/layout/table-scroll-view';
import { RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { buildCountSteps } from './count-steps';
import { formatProbability, FORMULAS, type FormulaStep } from './formulas';
import { buildRateSteps } from './rate-steps';

/** Each formula with the calculator's current numbers. The mode switch here changes no input. */
export const FormulaExplainer = observer(function FormulaExplainer() {
  const { t } = useTranslation();
  const { draft, results, settings } = useStores();
  const [selectedMode, setSelectedMode] = useState<Mode | null>(null);
  const { situation } = draft;
  const { modelSettings } = settings;
  if (results.modelInputs === null) return <Text color="textMuted">{t('result.pending')}</Text>;

  const mode = selectedMode ?? results.modelInputs.mode;
  const inputs =
    mode === results.modelInputs.mode
      ? results.modelInputs
      : deriveCountsInputs({ ...situation, counts: { ...situation.counts, mode } }, modelSettings.gameRules);

  return (
    <>
      <Text color="textMuted">{t('about.formulas.intro')}</Text>
      <SegmentedControl
        label={t('calculator.mode')}
        values={MODES}
        selectedValue={mode}
        getValueLabel={(value) => t(`modes.${value}`)}
        onChange={setSelectedMode}
      />
      {hasTileCountConflict(inputs) ? (
        <Notice
          tone="warning"
          message={t('result.conflictMessage', {
            tileCount: inputs.tileCount,
            unseenTileCount: inputs.unseenTileCount,
          })}
        />
      ) : (
        [...buildCountSteps(situation), ...buildRateSteps(inputs, modelSettings)].map((step) => (
          <StepCard key={step.name} step={step}>
            {step.name === 'net' && (
              <WinStepTable steps={calculateWinSteps(inputs, modelSettings.coefficients)} />
            )}
          </StepCard>
        ))
      )}
    </>
  );
});

function StepCard({
  step: { name, calculation, result },
  children,
}: {
  step: FormulaStep;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card isPadded>
      <Row accessible accessibilityRole="header" justify="space-between" canWrap>
        <Text weight="bold">{t(`about.formulas.steps.${name}.title`)}</Text>
        <Text size="subtitle" weight="bold" color="primary">
          {result}
        </Text>
      </Row>
      <Text size="label" color="textMuted">
        {t(`about.formulas.steps.${name}.text`)}
      </Text>
      <Column gap={2} style={styles.formula}>
        <Text size="label" color="textMuted">
          {FORMULAS[name]}
        </Text>
        <Text size="label" weight="bold">
          {calculation}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const WIN_STEP_HEADERS = ['i', 'm(i)', 'hit(i)', 'S(i − 1)', '+'];

function formatWinStep(step: WinStep): string[] {
  const probabilities = [step.hitProbability, step.survivalProbability, step.winProbability];
  return [String(step.turnNumber), String(step.effectiveDrawCount), ...probabilities.map(formatProbability)];
}

function WinStepTable({ steps }: { steps: WinStep[] }) {
  const styles = useStyles();
  if (steps.length === 0) return null;
  return (
    <TableScrollView minWidth={250}>
      {[WIN_STEP_HEADERS, ...steps.map(formatWinStep)].map((cells, rowIndex) => (
        <Row key={rowIndex} accessible gap={0} style={rowIndex > 0 && styles.bodyRow}>
          {cells.map((cell, columnIndex) => (
            <Text
              key={columnIndex}
              size="caption"
              weight={rowIndex === 0 ? 'bold' : 'medium'}
              align="right"
              style={[styles.cell, columnIndex === 0 && styles.indexCell]}
            >
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </TableScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  formula: { padding: 12, borderRadius: RADII.control, backgroundColor: colors.background },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
  cell: { flex: 1, paddingVertical: 5 },
  indexCell: { flex: 0.4 },
}));
