import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'remeda';

import { Pressable } from './pressable';
import { StepButton } from './step-button';
import { useStableCallback } from './use-stable-callback';
import { LabelWithCaption } from '../content/label-with-caption';
import { Text } from '../content/text';
import { useWindowLayout } from '../layout/use-window-layout';
import type { IntegerRange } from '../sheet/number-grid-pages';
import { NumberGridSheet } from '../sheet/number-grid-sheet';
import { GAP, MIN_TOUCH_SIZE } from '../theme/theme';

type StepperProps = {
  label: string;
  /** `null` while the value is being calculated; the stepper then ignores input. */
  value: number | null;
  range: IntegerRange;
  /** The values that the grid offers, if `onChange` rejects part of `range`. Called only while it is open. */
  getGridRange?: () => IntegerRange;
  unit?: string;
  /** Shows the value as derived rather than entered. */
  isMuted?: boolean;
  onChange: (value: number) => void;
};

const BUTTON_WIDTH_RANGE = { min: MIN_TOUCH_SIZE, max: 56 };
const BUTTON_WIDTH_RATIO = 0.15;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** An integer input. Tapping the value opens a grid of numbers. */
export function Stepper({ label, value, range, getGridRange, unit = '', isMuted, onChange }: StepperProps) {
  const { t } = useTranslation();
  const { contentWidth, isStacked } = useWindowLayout();
  const [isGridOpen, setIsGridOpen] = useState(false);
  const valueText = value === null ? '–' : `${value}${unit}`;
  const isAtMin = value !== null && value <= range.min;
  const isAtMax = value !== null && value >= range.max;
  // Beside a label the buttons need a fixed width: with flexible ones, Yoga gives the stepper the whole row.
  const buttonWidth = isStacked
    ? undefined
    : clamp(Math.round(contentWidth * BUTTON_WIDTH_RATIO), BUTTON_WIDTH_RANGE);

  const stepValue = useStableCallback((delta: 1 | -1) => {
    const isAtLimit = delta === 1 ? isAtMax : isAtMin;
    if (value !== null && !isAtLimit) onChange(value + delta);
  });

  return (
    <View style={styles.stepper}>
      <StepButton
        direction="decrease"
        width={buttonWidth}
        valueLabel={label}
        isDisabled={isAtMin}
        onStep={stepValue}
      />
      <Pressable
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        accessibilityHint={t('stepper.gridHint')}
        accessibilityValue={value === null ? { text: valueText } : { ...range, now: value, text: valueText }}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={styles.value}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'increment') stepValue(1);
          if (actionName === 'decrement') stepValue(-1);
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
        isDisabled={isAtMax}
        onStep={stepValue}
      />
      {isGridOpen && (
        <NumberGridSheet
          title={label}
          value={value}
          range={getGridRange?.() ?? range}
          onSelect={onChange}
          onDismiss={() => setIsGridOpen(false)}
        />
      )}
    </View>
  );
}

/** A stepper beside its label and caption, or beside `children`, which replace them. */
export function StepperRow({
  caption,
  children,
  ...props
}: StepperProps & { caption?: string; children?: ReactNode }) {
  return (
    <StepperRowLayout label={children ?? <LabelWithCaption label={props.label} caption={caption} />}>
      <Stepper {...props} />
    </StepperRowLayout>
  );
}

/** The layout of `StepperRow`, for a stepper in `children` that re-renders without its `label`. */
export function StepperRowLayout({ label, children }: { label: ReactNode; children: ReactNode }) {
  const { isStacked } = useWindowLayout();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <View style={!isStacked && styles.flexible}>{label}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  column: { gap: GAP },
  flexible: { flex: 1 },
  stepper: { minHeight: 48, flexDirection: 'row' },
  value: { minWidth: 52, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 5 },
});
