import { StyleSheet, View } from 'react-native';

import { VerdictBadge } from '@/components/verdict-badge';
import { Text } from '@/ui/content/text';

import type { ResultSummary } from './summarize-results';

const COLORS_BY_SURFACE = {
  card: { firstValue: 'primary', value: 'text', label: 'textMuted' },
  resultPanel: { firstValue: 'resultAccent', value: 'resultText', label: 'resultMuted' },
} as const;

type ResultLineProps = ResultSummary & { surface: keyof typeof COLORS_BY_SURFACE };

export function ResultLine({ stats, verdict, surface }: ResultLineProps) {
  const colors = COLORS_BY_SURFACE[surface];
  if (stats.length === 0) return null;
  return (
    <View style={styles.line}>
      {stats.map(({ label, value }, index) => (
        <View key={label} style={index === stats.length - 1 && styles.lastStat}>
          <Text size="subtitle" weight="bold" color={index === 0 ? colors.firstValue : colors.value}>
            {value}
          </Text>
          <Text size="footnote" weight="semibold" color={colors.label}>
            {label}
          </Text>
        </View>
      ))}
      {verdict && <VerdictBadge verdict={verdict} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16, rowGap: 4 },
  lastStat: { flexGrow: 1 },
});
