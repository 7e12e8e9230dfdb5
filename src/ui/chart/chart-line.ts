import type { ColorName } from '../theme/theme';

export type ChartLine = {
  /** One value from 0 to 100 for each label of the chart. */
  percents: readonly number[];
  color: ColorName;
  /** `primary` by default. */
  variant?: keyof typeof LINE_STYLES;
  /** Points that are drawn large, in the chart's `markColor`. */
  markedIndexes?: readonly number[];
};

/** The variants differ in shape, so that no line is identified by its color alone. */
const LINE_STYLES = {
  primary: { thickness: 2.5, pointRadius: 3.5, dashPattern: undefined },
  secondary: { thickness: 1.5, pointRadius: 0, dashPattern: undefined },
  reference: { thickness: 1.5, pointRadius: 0, dashPattern: [4, 4] },
};

export function getLineStyle({ variant = 'primary' }: ChartLine) {
  return LINE_STYLES[variant];
}
