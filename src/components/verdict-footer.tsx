import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Verdict } from '@/domain/advice/plan';
import { Icon } from '@/ui/content/icon';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { GAP } from '@/ui/theme/theme';

import { ResultFooterButton } from './result-panel';
import { VerdictBadge } from './verdict-badge';

type VerdictFooterProps = {
  verdict: Verdict;
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  /** Shown beside the badge, or below it at large text sizes. */
  children: ReactNode;
};

/** The footer button of a result card that has a verdict. */
export function VerdictFooter({ verdict, icon, children, ...props }: VerdictFooterProps) {
  const { isCompact, isStacked } = useWindowLayout();
  return (
    <ResultFooterButton {...props}>
      <View style={[styles.content, !isStacked && styles.row]}>
        <VerdictBadge verdict={verdict} isLarge={!isCompact} />
        <View style={isStacked ? styles.fullWidth : styles.flexible}>{children}</View>
      </View>
      <Icon icon={icon} size={18} color="resultText" />
    </ResultFooterButton>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'flex-start', gap: GAP },
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
});
