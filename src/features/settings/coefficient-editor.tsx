import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  COEFFICIENT_SCALE,
  type CoefficientName,
  convertToThousandths,
  DEFAULT_COEFFICIENTS,
} from '@/domain/odds/coefficients';
import { type CoefficientError, parseCoefficient } from '@/domain/settings/parse-coefficient';
import type { OpponentState } from '@/domain/situation/opponents';
import { formatPercent, formatPercentNumber } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { LabelWithCaption } from '@/ui/content/label-with-caption';
import { StepButton } from '@/ui/controls/step-button';
import { TextField } from '@/ui/controls/text-field';
import { Notice } from '@/ui/feedback/notice';
import { Column, Row } from '@/ui/layout/stack';
import { RADII, TEXT_SIZES } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

type CoefficientEditorProps = { state: OpponentState; name: CoefficientName };

/** Stores valid text as it is typed, so that leaving the field in any way loses nothing. */
export const CoefficientEditor = observer(function CoefficientEditor({
  state,
  name,
}: CoefficientEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { settings } = useStores();
  const coefficient = settings.values.coefficients[state][name];
  const [coefficientBeforeTyping, setCoefficientBeforeTyping] = useState(coefficient);
  const [error, setError] = useState<CoefficientError | null>(null);
  // The field is uncontrolled, so each step remounts it with the new text.
  const [stepCount, setStepCount] = useState(0);
  const label = t('settings.coefficientInPercent', { name: t(`coefficients.names.${name}`) });

  function handleTextChange(text: string) {
    const result = parseCoefficient(text);
    setError(result.ok ? null : result.error);
    // Typing `150` passes through `15`, which must not stay stored.
    settings.setCoefficient(state, name, result.ok ? result.coefficient : coefficientBeforeTyping);
  }

  function stepCoefficient(thousandths: number) {
    const steppedCoefficient = (convertToThousandths(coefficient) + thousandths) / COEFFICIENT_SCALE;
    if (!settings.setCoefficient(state, name, steppedCoefficient)) return;
    setCoefficientBeforeTyping(steppedCoefficient);
    setError(null);
    setStepCount(stepCount + 1);
  }

  return (
    <Column style={styles.editor}>
      <LabelWithCaption
        label={label}
        caption={`${t(`coefficients.descriptions.${name}`)} · ${t('settings.defaultValue', { value: formatPercent(DEFAULT_COEFFICIENTS[state][name]) })}`}
      />
      <Row style={styles.controls}>
        <StepButton
          direction="decrease"
          valueLabel={label}
          isDisabled={coefficient === 0}
          onStep={() => stepCoefficient(-1)}
        />
        <TextField
          key={stepCount}
          accessibilityLabel={label}
          defaultValue={formatPercentNumber(coefficient)}
          hasError={error !== null}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          style={styles.field}
          onChangeText={handleTextChange}
          onEndEditing={() => setCoefficientBeforeTyping(coefficient)}
        />
        <StepButton
          direction="increase"
          valueLabel={label}
          isDisabled={coefficient === 1}
          onStep={() => stepCoefficient(1)}
        />
      </Row>
      {error !== null && <Notice tone="danger" message={t(`settings.coefficientErrors.${error}`)} />}
    </Column>
  );
});

const useStyles = createStylesHook((colors) => ({
  editor: { padding: 12, borderRadius: RADII.control, backgroundColor: colors.background },
  controls: { alignItems: 'stretch' },
  field: { width: '48%', fontSize: TEXT_SIZES.subtitle.fontSize, textAlign: 'center' },
}));
