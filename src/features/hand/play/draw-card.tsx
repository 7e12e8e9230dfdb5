import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AcceptedTiles } from '@/components/plans/accepted-tiles';
import {
  type AdvisedPlan,
  formatShanten,
  formatWaitPoints,
  formatWaitSummary,
  joinFacts,
  listTagLabels,
} from '@/components/plans/format-plan';
import { PlaceChances } from '@/components/plans/place-chances';
import { AdviceCard } from '@/components/plans/plan-card';
import { getTileName, TILE_HEIGHT_RATIO } from '@/components/tile';
import { TILE_GAP, TileRow } from '@/components/tile-row';
import { formatVerdict } from '@/components/verdict-badge';
import { selectPlanVerdict } from '@/domain/advice/select-plan-verdict';
import { formatPercent, formatPercentNumber } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { GAP } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { InputRequest } from './input-requests';
import { useHandTab } from '../hand-tab-state';

const PADDING = 16;
const CHEVRON_WIDTH = 20;
/** The widths reserved for text, at 100% text size. */
const WAIT_VALUE_WIDTH = 110;
const MIN_TAGS_WIDTH = 95;
const DISCARDS_LABEL_WIDTH = 80;
/** Keeps the height of a line whose text is pending. */
const PENDING_TEXT = '\u00A0';

/** The result of a 13-tile hand: its win rate, and its waits or accepted tiles. */
export const DrawCard = observer(function DrawCard() {
  const tab = useHandTab();
  const { isCompact } = useWindowLayout();
  return (
    <AdviceCard>
      <DrawSummary
        advisedPlan={tab.shownPlan}
        hasPlacement={tab.hasPlacement}
        onPress={() => tab.showSheet('details')}
      />
      {!isCompact && <OwnDiscards />}
      <InputRequest />
    </AdviceCard>
  );
});

function describePlan(t: TFunction, { situation, advice, plan }: AdvisedPlan) {
  const title =
    situation.riichi === null
      ? [formatShanten(t, plan.shanten), t(`hand.winRates.${plan.action === 'riichi' ? 'riichi' : 'push'}`)]
      : [t('plans.inRiichi'), t('hand.winRates.inRiichi')];
  const verdict = selectPlanVerdict(advice, plan);
  const foldLabels = verdict.kind === 'fold' ? [formatVerdict(t, verdict)] : [];
  return {
    title: joinFacts(title),
    tilesTitle: t(plan.shanten === 0 ? 'plans.details.waits' : 'plans.details.accepts'),
    tileCount: t('counts.tiles', { count: plan.liveTileCount }),
    tagLabels: [...listTagLabels(t, plan), ...foldLabels],
  };
}

function formatSummaryLabel(t: TFunction, advisedPlan: AdvisedPlan): string {
  const { plan } = advisedPlan;
  const { title, tilesTitle, tileCount, tagLabels } = describePlan(t, advisedPlan);
  return joinFacts(
    [
      `${title}: ${formatPercent(plan.winProbability)}`,
      ...tagLabels,
      `${tilesTitle}: ${tileCount}`,
      ...plan.acceptedTiles.map(({ tile }) => getTileName(t, tile)),
      formatWaitPoints(plan),
    ],
    ', ',
  );
}

type DrawSummaryProps = { advisedPlan: AdvisedPlan | null; hasPlacement: boolean; onPress: () => void };

/** Has the same size while `advisedPlan` is `null`. */
function DrawSummary({ advisedPlan, hasPlacement, onPress }: DrawSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, textScale } = useWindowLayout();
  const texts = advisedPlan && describePlan(t, advisedPlan);
  const tileWidth = isCompact ? 24 : 28;
  return (
    <Pressable
      testID="hand-summary"
      accessibilityLabel={advisedPlan ? formatSummaryLabel(t, advisedPlan) : t('plans.pending')}
      accessibilityHint={t('plans.detailsHint')}
      style={[styles.summary, isCompact && styles.compactSummary]}
      onPress={onPress}
    >
      <View style={styles.line}>
        <Text size="caption" weight="semibold" color="resultMuted">
          {texts?.title ?? PENDING_TEXT}
        </Text>
        <Text size="caption" weight="semibold" color="resultMuted" style={styles.fixed}>
          {texts?.tilesTitle}
        </Text>
      </View>
      <View style={[styles.line, styles.wrapping]}>
        <Text
          size={isCompact ? 'title' : 'display'}
          weight="bold"
          color="resultText"
          style={isCompact ? styles.compactWinRate : styles.winRate}
        >
          {advisedPlan ? formatPercentNumber(advisedPlan.plan.winProbability) : PENDING_TEXT}
          <Text size="subtitle" weight="bold" color="resultText" maxFontSizeMultiplier={1.3}>
            {advisedPlan && '%'}
          </Text>
        </Text>
        <View style={[styles.tags, { flexBasis: texts?.tagLabels.length ? MIN_TAGS_WIDTH * textScale : 0 }]}>
          {texts?.tagLabels.map((label) => (
            <Tag key={label} label={label} tone="resultDanger" />
          ))}
        </View>
        <Text size={isCompact ? 'subtitle' : 'headline'} weight="bold" color="resultText">
          {texts?.tileCount}
        </Text>
      </View>
      <View style={[styles.line, { minHeight: tileWidth * TILE_HEIGHT_RATIO }]}>
        <View style={styles.tiles}>{advisedPlan && <WaitLine {...advisedPlan} tileWidth={tileWidth} />}</View>
        <Icon icon={ChevronRight} size={18} color="resultMuted" />
      </View>
      {hasPlacement && (
        <View style={styles.places}>
          <PlaceChances placement={advisedPlan?.plan.placement ?? null} />
        </View>
      )}
    </Pressable>
  );
}

function WaitLine({ plan, tileWidth }: AdvisedPlan & { tileWidth: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { contentWidth, isStacked, textScale } = useWindowLayout();
  const points = formatWaitPoints(plan);
  const valueWidth = WAIT_VALUE_WIDTH * textScale;
  const reservedWidth = CHEVRON_WIDTH + (points === null || isStacked ? 0 : valueWidth + GAP);
  return (
    <>
      <AcceptedTiles
        tiles={plan.acceptedTiles}
        tileWidth={tileWidth}
        maxWidth={contentWidth - 2 * PADDING - reservedWidth}
      />
      {points !== null && (
        <View style={[styles.waitValue, { flexBasis: valueWidth }]}>
          <Text size="label" weight="bold" color="resultText">
            {points}
          </Text>
          <Text size="footnote" weight="semibold" color="resultMuted">
            {formatWaitSummary(t, plan)}
          </Text>
        </View>
      )}
    </>
  );
}

const OwnDiscards = observer(function OwnDiscards() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { contentWidth, textScale } = useWindowLayout();
  const { discardedTiles } = useStores().draft.fields.hand;
  if (discardedTiles.length === 0) return null;

  const tilesWidth = contentWidth - 2 * PADDING - DISCARDS_LABEL_WIDTH * textScale;
  return (
    <View style={styles.discards}>
      <Text size="caption" weight="semibold" color="resultMuted">
        {t('hand.areas.discardedTiles')}
      </Text>
      <TileRow
        tiles={discardedTiles}
        tileWidth={Math.min(20, tilesWidth / discardedTiles.length - TILE_GAP)}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  summary: { paddingHorizontal: PADDING, paddingTop: 14, paddingBottom: 12 },
  compactSummary: { paddingTop: GAP, paddingBottom: GAP },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: 2 },
  wrapping: { flexWrap: 'wrap' },
  tags: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 3, paddingHorizontal: GAP },
  fixed: { flexShrink: 0 },
  winRate: { fontSize: 46, lineHeight: 58, marginBottom: 6 },
  compactWinRate: { lineHeight: 37 },
  tiles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  waitValue: { flexGrow: 1 },
  places: { paddingTop: GAP },
  discards: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: PADDING,
    paddingVertical: GAP,
    backgroundColor: colors.resultFooter,
  },
}));
