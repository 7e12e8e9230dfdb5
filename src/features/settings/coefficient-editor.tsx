import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  COEFFICIENT_SCALE,
  type CoefficientName,
  convertToThousandths,
  DEFAULT_COEFFICIENTS,
} from '@/domain/odds/coefficients';
import { parseCoefficient } from '@/domain/settings/parse-coefficient';
import type { DecimalError } from '@/domain/settings/parse-decimal';
import type { OpponentState } from '@/domain/situation/opponents';
import { formatPercent, formatPercentNumber } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { LabelWithCaption } from '@/ui/content/label-with-caption';
import { StepButton } from '@/ui/controls/step-button';
import { useStableCallback } from '@/ui/controls/use-stable-callback';
import { Notice } from '@/ui/feedback/notice';
import { Column, Row } from '@/ui/layout/stack';
import { RADII, TEXT_SIZES } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { NumberField } from './number-field';

type CoefficientEditorProps = { state: OpponentState; name: CoefficientName };

export const CoefficientEditor = observer(function CoefficientEditor({
  state,
  name,
}: CoefficientEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { settings } = useStores();
  const coefficient = settings.values.coefficients[state][name];
  const [error, setError] = useState<DecimalError | null>(null);
  // The field is uncontrolled, so each step remounts it with the new text.
  const [fieldKey, setFieldKey] = useState(0);
  const label = t('settings.coefficientInPercent', { name: t(`coefficients.names.${name}`) });

  const stepCoefficient = useStableCallback((deltaThousandths: number) => {
    const steppedCoefficient = (convertToThousandths(coefficient) + deltaThousandths) / COEFFICIENT_SCALE;
    if (!settings.setCoefficient(state, name, steppedCoefficient)) return;
    setError(null);
    setFieldKey(fieldKey + 1);
  });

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
          onStep={stepCoefficient}
        />
        <NumberField
          key={fieldKey}
          accessibilityLabel={label}
          value={coefficient}
          formatValue={formatPercentNumber}
          parseText={parseCoefficient}
          hasError={error !== null}
          keyboardType="decimal-pad"
          style={styles.field}
          onChange={(value) => settings.setCoefficient(state, name, value)}
          onErrorChange={setError}
        />
        <StepButton
          direction="increase"
          valueLabel={label}
          isDisabled={coefficient === 1}
          onStep={stepCoefficient}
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
