import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatPlanLabel,
  formatPlanRates,
  formatPlanTitle,
  formatPlanValue,
} from '@/components/plans/format-plan';
import { PlanTile } from '@/components/plans/plan-tile';
import { Text } from '@/ui/content/text';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { RADII, SCREEN_PADDING } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { useHandTab } from '../hand-tab-state';

/** The result in one line of constant height, so that each edit shows its effect. */
export const ResultBanner = observer(function ResultBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useWindowLayout();
  const { view, shownPlan, missingTileCount } = useHandTab();
  const style = [styles.banner, isCompact && styles.compact];
  const titleSize = isCompact ? 'subtitle' : 'headline';

  if (view === 'incomplete' || view === 'win') {
    return (
      <View style={style}>
        <Text size={titleSize} weight="bold" color="resultText">
          {view === 'win' ? t('plans.complete') : t('hand.missingTiles', { count: missingTileCount })}
        </Text>
      </View>
    );
  }
  if (shownPlan === null) return <View accessible accessibilityLabel={t('plans.pending')} style={style} />;

  const { plan } = shownPlan;
  return (
    <View accessible accessibilityLabel={formatPlanLabel(t, shownPlan)} testID="result-banner" style={style}>
      <PlanTile plan={plan} width={isCompact ? 24 : 31} iconColor="resultMuted" />
      <Text
        size={titleSize}
        weight="bold"
        color={plan.action === 'fold' ? 'resultDanger' : 'resultAccent'}
        style={styles.title}
      >
        {formatPlanTitle(t, shownPlan)}
      </Text>
      <View style={styles.values}>
        <Text size={isCompact ? 'body' : 'subtitle'} weight="bold" color="resultText" align="right">
          {formatPlanValue(t, plan)}
        </Text>
        <Text size={isCompact ? 'footnote' : 'caption'} weight="semibold" color="resultMuted" align="right">
          {formatPlanRates(t, plan)}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  banner: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.resultCard,
    backgroundColor: colors.resultBackground,
  },
  compact: { minHeight: 44, gap: 7, paddingHorizontal: SCREEN_PADDING, borderRadius: RADII.card },
  title: { flexShrink: 0 },
  values: { flex: 1 },
}));
