import { memo, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Column, Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { type ColorName, GAP, MIN_TOUCH_SIZE, RADII } from '@/ui/theme/theme';
import { createStylesHook, useColors } from '@/ui/theme/themed-styles';

/** Shown for a value that is not calculated yet. */
export const PLACEHOLDER = '–';

type ResultPanelProps = { footer?: ReactNode; style?: StyleProp<ViewStyle>; children: ReactNode };

/** The jade card that holds a screen's main result. */
export function ResultPanel({ footer, style, children }: ResultPanelProps) {
  const styles = useStyles();
  const { isCompact } = useWindowLayout();
  return (
    <View style={[styles.panel, style]}>
      <View style={[styles.body, isCompact && styles.compactBody]}>{children}</View>
      {footer}
    </View>
  );
}

export function ResultFooterMessage({ message, caption }: { message: string; caption?: string }) {
  return (
    <View style={useFooterStyle()}>
      <Column gap={0} isFlexible>
        <Text size="label" weight="semibold" color="resultText">
          {message}
        </Text>
        {caption !== undefined && (
          <Text size="footnote" color="resultMuted">
            {caption}
          </Text>
        )}
      </Column>
    </View>
  );
}

type ResultFooterButtonProps = { accessibilityLabel: string; onPress: () => void; children: ReactNode };

export function ResultFooterButton(props: ResultFooterButtonProps) {
  return <Pressable style={useFooterStyle()} {...props} />;
}

function useFooterStyle() {
  const styles = useStyles();
  const { isCompact, isStacked } = useWindowLayout();
  return [styles.footer, isCompact && styles.compactFooter, isStacked && styles.stackedFooter];
}

export function ResultStatRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().statRow}>{children}</View>;
}

type ResultStatLabelProps = {
  label: string;
  /** The color of this value's segment in the bar. */
  legendColor?: ColorName;
};

type ResultStatProps = ResultStatLabelProps & { value: string; valueColor?: ColorName; align?: 'right' };

/** Below this content width, five percentages of the `body` size leave no gaps between them. */
const MIN_WIDTH_FOR_BODY_VALUES = 320;

export const ResultStat = memo(function ResultStat({
  value,
  valueColor = 'resultText',
  align,
  ...labelProps
}: ResultStatProps) {
  const styles = useStyles();
  const { contentWidth, isStacked } = useWindowLayout();
  const valueSize = contentWidth < MIN_WIDTH_FOR_BODY_VALUES ? 'label' : 'body';
  return (
    <View
      accessible
      accessibilityLabel={`${labelProps.label}: ${value}`}
      style={[align && styles.rightAligned, isStacked && !align && styles.halfWidth]}
    >
      <ResultStatLabel {...labelProps} />
      <Text size={valueSize} style={styles[`${valueSize}Value`]} weight="bold" color={valueColor}>
        {value}
      </Text>
    </View>
  );
});

export const ResultStatLabel = memo(function ResultStatLabel({ label, legendColor }: ResultStatLabelProps) {
  const styles = useStyles();
  const colors = useColors();
  const { isCompact } = useWindowLayout();
  return (
    <Row gap={4}>
      {legendColor && <View style={[styles.legend, { backgroundColor: colors[legendColor] }]} />}
      <Text size={isCompact ? 'footnote' : 'caption'} weight="semibold" color="resultMuted">
        {label}
      </Text>
    </Row>
  );
});

const useStyles = createStylesHook((colors) => ({
  panel: { overflow: 'hidden', borderRadius: RADII.resultCard, backgroundColor: colors.resultBackground },
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: 16,
    paddingTop: 14,
    paddingBottom: 12,
  },
  compactBody: { gap: 4, paddingHorizontal: 14, paddingTop: 9, paddingBottom: 6 },
  footer: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 16,
    paddingVertical: 5,
    backgroundColor: colors.resultFooter,
  },
  compactFooter: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
  stackedFooter: { paddingVertical: 12 },
  statRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 4,
    rowGap: 2,
  },
  // The widths of `00.0%`, so that a placeholder does not move the other figures.
  labelValue: { minWidth: 39 },
  bodyValue: { minWidth: 45 },
  halfWidth: { minWidth: '48%' },
  rightAligned: { alignItems: 'flex-end' },
  legend: { width: 7, height: 7, borderRadius: RADII.pill },
}));
