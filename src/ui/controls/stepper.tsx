import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'remeda';

import { Pressable } from './pressable';
import { StepButton } from './step-button';
import { LabelWithCaption } from '../content/label-with-caption';
import { Text } from '../content/text';
import { Column, Row } from '../layout/stack';
import { useWindowLayout } from '../layout/use-window-layout';
import { NumberGridSheet } from '../sheet/number-grid-sheet';
import { MIN_TOUCH_SIZE } from '../theme/theme';

type StepperProps = {
  label: string;
  value: number;
  /** Inclusive. */
  range: { min: number; max: number };
  unit?: string;
  /** Shows the value as derived rather than entered. */
  isMuted?: boolean;
  onChange: (value: number) => void;
};

const BUTTON_WIDTH_RANGE = { min: MIN_TOUCH_SIZE, max: 56 };
const BUTTON_WIDTH_SHARE = 0.15;

/** An integer input. Tapping the value opens a grid with the whole range. */
export function Stepper({ label, value, range, unit = '', isMuted, onChange }: StepperProps) {
  const { t } = useTranslation();
  const { contentWidth, isStacked } = useWindowLayout();
  const [isGridOpen, setIsGridOpen] = useState(false);
  const valueText = `${value}${unit}`;
  const canDecrease = value > range.min;
  const canIncrease = value < range.max;
  // Beside a label the buttons need a fixed width: with flexible ones, Yoga gives the stepper the whole row.
  const buttonWidth = isStacked
    ? undefined
    : clamp(Math.round(contentWidth * BUTTON_WIDTH_SHARE), BUTTON_WIDTH_RANGE);

  return (
    <View style={styles.stepper}>
      <StepButton
        direction="decrease"
        width={buttonWidth}
        valueLabel={label}
        isDisabled={!canDecrease}
        onStep={() => onChange(value - 1)}
      />
      <Pressable
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        accessibilityHint={t('stepper.gridHint')}
        accessibilityValue={{ ...range, now: value, text: valueText }}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        style={styles.value}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'increment' && canIncrease) onChange(value + 1);
          if (actionName === 'decrement' && canDecrease) onChange(value - 1);
        }}
        onPress={() => setIsGridOpen(true)}
      >
        <Text
          size={isMuted || valueText.length > 2 ? 'headline' : 'numeral'}
          weight="bold"
          color={isMuted ? 'textMuted' : 'text'}
        >
          {valueText}
        </Text>
      </Pressable>
      <StepButton
        direction="increase"
        width={buttonWidth}
        valueLabel={label}
        isDisabled={!canIncrease}
        onStep={() => onChange(value + 1)}
      />
      {isGridOpen && (
        <NumberGridSheet
          title={label}
          value={value}
          range={range}
          onSelect={onChange}
          onDismiss={() => setIsGridOpen(false)}
        />
      )}
    </View>
  );
}

/** A stepper beside its label and caption, or beside `children` in their place. */
export function StepperRow({
  caption,
  children,
  ...props
}: StepperProps & { caption?: string; children?: ReactNode }) {
  const { isStacked } = useWindowLayout();
  const Container = isStacked ? Column : Row;
  return (
    <Container>
      <Column gap={0} isFlexible={!isStacked}>
        {children ?? <LabelWithCaption label={props.label} caption={caption} />}
      </Column>
      <Stepper {...props} />
    </Container>
  );
}

const styles = StyleSheet.create({
  stepper: { minHeight: 48, flexDirection: 'row' },
  value: { minWidth: 52, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 5 },
});
