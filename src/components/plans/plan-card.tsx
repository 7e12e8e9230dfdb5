import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/ui/content/icon';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { GAP, MIN_TOUCH_SIZE, RADII, SCREEN_PADDING } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { AcceptedTiles } from './accepted-tiles';
import {
  type AdvisedPlan,
  formatDiscardSafety,
  formatFoldFacts,
  formatPlanLabel,
  formatPlanRank,
  formatPlanRates,
  formatPlanTitle,
  formatPlanValue,
  formatShanten,
  formatWaitPoints,
  formatWaitSummary,
  joinFacts,
  listTagLabels,
} from './format-plan';
import { PlaceChances } from './place-chances';
import { PlanTile } from './plan-tile';
import { TileSlot } from '../tile';

const FOOTER_TILE_WIDTH = 22;
/** The widths that the footer reserves beside its tiles, at 100% text size. */
const CHEVRON_WIDTH = 20;
const TOTAL_WIDTH = 70;
const NOTE_WIDTH = 85;

/** The jade surface of a hand's result. Its children reach the edges. */
export function AdviceCard({ children }: { children: ReactNode }) {
  return <View style={useStyles().card}>{children}</View>;
}

/** A plan of a 14-tile hand, as a child of `AdviceCard`. A press opens its details. */
export function PlanSummary({ onPress, ...advisedPlan }: AdvisedPlan & { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { placement } = advisedPlan.plan;
  return (
    <Pressable
      testID="selected-plan"
      accessibilityLabel={formatPlanLabel(t, advisedPlan)}
      accessibilityHint={t('plans.detailsHint')}
      onPress={onPress}
    >
      <PlanHeadline {...advisedPlan} />
      {placement && (
        <View style={styles.places}>
          <PlaceChances placement={placement} />
        </View>
      )}
      <PlanFooter {...advisedPlan} />
    </Pressable>
  );
}

/** Takes the space of `PlanSummary` while the search is pending. */
export function PlanPlaceholder({ hasPlacement }: { hasPlacement?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useWindowLayout();
  return (
    <View accessible accessibilityLabel={t('plans.pending')}>
      <View style={[styles.headline, isCompact && styles.compactHeadline]}>
        <TileSlot width={getHeadlineTileWidth(isCompact)} variant="pending" />
      </View>
      {hasPlacement && (
        <View style={styles.places}>
          <PlaceChances placement={null} />
        </View>
      )}
      <View style={styles.footer} />
    </View>
  );
}

/** The tile is as high as the two lines of text beside it. */
function getHeadlineTileWidth(isCompact: boolean): number {
  return isCompact ? 35 : 42;
}

function PlanHeadline(advisedPlan: AdvisedPlan) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useWindowLayout();
  const { plan } = advisedPlan;
  const captionSize = isCompact ? 'footnote' : 'caption';
  return (
    <View style={[styles.headline, isCompact && styles.compactHeadline]}>
      <PlanTile plan={plan} width={getHeadlineTileWidth(isCompact)} iconColor="resultMuted" />
      <View style={styles.flexible}>
        <View style={styles.line}>
          <Text
            size={isCompact ? 'numeral' : 'title'}
            weight="bold"
            color={plan.action === 'fold' ? 'resultDanger' : 'resultAccent'}
          >
            {formatPlanTitle(t, advisedPlan)}
          </Text>
          <Text size={isCompact ? 'subtitle' : 'headline'} weight="bold" color="resultText">
            {formatPlanValue(t, plan)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text size={captionSize} weight="semibold" color="resultMuted">
            {joinFacts([formatPlanRank(t, advisedPlan), formatDiscardSafety(t, advisedPlan)])}
          </Text>
          <Text size={captionSize} weight="semibold" color="resultMuted">
            {formatPlanRates(t, plan)}
          </Text>
        </View>
      </View>
    </View>
  );
}

function PlanFooter(advisedPlan: AdvisedPlan) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isStacked } = useWindowLayout();
  return (
    <View style={styles.footer}>
      <View style={[styles.footerFacts, isStacked && styles.stacked]}>
        {advisedPlan.plan.action === 'fold' ? (
          <Text size="label" weight="semibold" color="resultText">
            {formatFoldFacts(t, advisedPlan)}
          </Text>
        ) : (
          <PushFacts {...advisedPlan} />
        )}
      </View>
      <Icon icon={ChevronRight} size={18} color="resultMuted" />
    </View>
  );
}

function PushFacts({ situation, advice, plan }: AdvisedPlan) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { contentWidth, isStacked, textScale } = useWindowLayout();

  const tagLabels = listTagLabels(t, plan);
  const summary = advice.isValueAssumed
    ? t('plans.assumedHan', { han: situation.assumptions.han })
    : formatWaitSummary(t, plan);
  const hasShanten = plan.shanten > 0 && advice.threatPositions.length > 0;
  const note = summary ?? (hasShanten ? formatShanten(t, plan.shanten) : null);
  const hasNote = note !== null || tagLabels.length > 0;
  const textWidth = isStacked ? 0 : (TOTAL_WIDTH + (hasNote ? NOTE_WIDTH : 0)) * textScale;
  return (
    <>
      <AcceptedTiles
        tiles={plan.acceptedTiles}
        tileWidth={FOOTER_TILE_WIDTH}
        maxWidth={contentWidth - 2 * SCREEN_PADDING - CHEVRON_WIDTH - textWidth}
      />
      <View style={[styles.notes, !isStacked && styles.rightAligned]}>
        {tagLabels.map((label) => (
          <Tag key={label} label={label} tone="resultDanger" />
        ))}
        {tagLabels.length === 0 && note !== null && (
          <Text size="caption" weight="semibold" color="resultMuted" align={isStacked ? 'left' : 'right'}>
            {note}
          </Text>
        )}
        <Text weight="bold" color="resultText">
          {formatWaitPoints(plan) ?? t('counts.tiles', { count: plan.liveTileCount })}
        </Text>
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { overflow: 'hidden', borderRadius: RADII.resultCard, backgroundColor: colors.resultBackground },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
  },
  compactHeadline: { gap: 10, paddingTop: 7, paddingBottom: GAP },
  flexible: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  places: { paddingHorizontal: SCREEN_PADDING, paddingBottom: GAP },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 10,
    paddingVertical: 3,
    backgroundColor: colors.resultFooter,
  },
  footerFacts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: 6 },
  notes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
  rightAligned: { flex: 1, justifyContent: 'flex-end' },
}));
