import type { TFunction } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatHanAndFu, formatLimit, formatYakuName } from '@/components/format-score';
import { formatPlaceGain, joinFacts } from '@/components/plans/format-plan';
import { AdviceCard, PlanPlaceholder } from '@/components/plans/plan-card';
import { findPlaceGain } from '@/domain/advice/place-gain';
import type { HandScore, WinType } from '@/domain/scoring/hand-score';
import { HONBA_POINTS } from '@/domain/scoring/payments';
import { isFuritenWin } from '@/domain/situation/furiten';
import { countTableSticks, RIICHI_STICK_POINTS } from '@/domain/situation/scores';
import type { Situation } from '@/domain/situation/situation';
import { countKans, countRemainingDraws } from '@/domain/situation/wall';
import { formatInteger } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { GAP, MIN_TOUCH_SIZE, RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { InputRequest } from './input-requests';
import { useHandTab } from '../hand-tab-state';

const WIN_TYPES: WinType[] = ['tsumo', 'ron'];

/** The yaku, han, fu and payments of a complete hand. */
export function WinCard() {
  return (
    <AdviceCard>
      <WinSummary />
      <InputRequest />
    </AdviceCard>
  );
}

const WinSummary = observer(function WinSummary() {
  const { t } = useTranslation();
  const { results, settings } = useStores();
  const { situation, winType } = useHandTab();
  if (situation.impliedMeldCount > 0) {
    return <WinMessage title={t('plans.complete')} message={t('hand.win.unknownValue')} />;
  }

  const win = results.handAdvice?.win;
  if (!win) return <PlanPlaceholder />;
  const canRon = !isFuritenWin(situation.hand);
  if (winType === 'ron' && !canRon) {
    return <WinMessage title={t('plans.tags.furiten')} message={t('hand.win.furiten')} />;
  }
  if (win[winType].totalPoints === 0) {
    return <WinMessage title={t('plans.tags.noYaku')} message={t('hand.win.tsumoOnly')} />;
  }

  const placeGain = findPlaceGain(situation, settings.modelSettings.gameRules, win);
  const mayHaveTimingYaku = countKans(situation) > 0 || countRemainingDraws(situation) === 0;
  const notes = [
    situation.riichi !== null && t('hand.win.excluded'),
    mayHaveTimingYaku && t('hand.win.excludedTiming'),
    placeGain && formatPlaceGain(t, canRon ? placeGain : { ...placeGain, byRonFrom: [] }),
  ];
  return (
    <WinScore situation={situation} winType={winType} score={win[winType]} note={joinFacts(notes, '\n')} />
  );
});

function WinMessage({ title, message }: { title: string; message: string }) {
  return (
    <View accessible style={useStyles().body}>
      <Text size="title" weight="bold" color="resultText">
        {title}
      </Text>
      <Text size="label" weight="semibold" color="resultMuted">
        {message}
      </Text>
    </View>
  );
}

/** Who pays what, then the honba and riichi sticks that the winner also takes. */
function listReceipts(t: TFunction, situation: Situation, score: HandScore) {
  const bonuses = [
    { label: t('hand.win.honba'), points: HONBA_POINTS * situation.round.honbaCount },
    { label: t('hand.win.sticks'), points: RIICHI_STICK_POINTS * countTableSticks(situation) },
  ];
  return [
    ...score.payments.map(({ payer, points }) => ({
      label: t(`scoring.payers.${payer}`),
      value: formatInteger(points),
    })),
    ...bonuses
      .filter(({ points }) => points > 0)
      .map(({ label, points }) => ({ label, value: `+${formatInteger(points)}` })),
  ];
}

type WinScoreProps = { situation: Situation; winType: WinType; score: HandScore; note: string };

function WinScore({ situation, winType, score, note }: WinScoreProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useWindowLayout();
  const limit = formatLimit(t, score);
  const title = joinFacts([t(`result.${winType}`), formatHanAndFu(t, score)]);
  const total = formatInteger(score.totalPoints);
  return (
    <>
      <View style={styles.body}>
        <View accessible accessibilityLabel={joinFacts([`${title}: ${total}`, limit], ', ')}>
          <Text size="caption" weight="semibold" color="resultMuted">
            {title}
          </Text>
          <Row canWrap justify="space-between">
            <Text
              size={isCompact ? 'title' : 'display'}
              weight="bold"
              color="resultAccent"
              style={styles.total}
            >
              {total}
            </Text>
            {limit !== null && <Tag label={limit} tone="resultAccent" isLarge />}
          </Row>
        </View>
        {score.yaku.map(({ id, han }) => (
          <ScoreLine key={id} label={formatYakuName(t, id)} value={t('scoring.han', { han })} />
        ))}
        {note !== '' && (
          <Text size="caption" weight="semibold" color="resultMuted" style={styles.note}>
            {note}
          </Text>
        )}
      </View>
      <View style={[styles.body, styles.receipts]}>
        {listReceipts(t, situation, score).map((receipt) => (
          <ScoreLine key={receipt.label} {...receipt} />
        ))}
      </View>
    </>
  );
}

function ScoreLine({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  const size = useWindowLayout().isCompact ? 'label' : 'body';
  return (
    <Row accessible accessibilityLabel={`${label}: ${value}`} justify="space-between">
      <Text size={size} weight="semibold" color="resultText">
        {label}
      </Text>
      <Text size={size} weight="bold" color="resultText" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

export const WinTypeControl = observer(function WinTypeControl() {
  const { t } = useTranslation();
  const styles = useStyles();
  const tab = useHandTab();
  const { isStacked } = useWindowLayout();
  return (
    <View style={[styles.controls, !isStacked && styles.controlRow]}>
      <View style={!isStacked && styles.flexible}>
        <SegmentedControl
          label={t('hand.win.type')}
          values={WIN_TYPES}
          selectedValue={tab.winType}
          getValueLabel={(winType) => t(`result.${winType}`)}
          onChange={(winType) => tab.setWinType(winType)}
        />
      </View>
      <Button
        label={t('hand.win.decline')}
        tone="secondary"
        style={styles.decline}
        onPress={() => tab.setIsWinDeclined(true)}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  body: { gap: 3, paddingHorizontal: 16, paddingVertical: 12 },
  total: { fontVariant: [] },
  note: { marginTop: 2 },
  receipts: { backgroundColor: colors.resultFooter },
  value: { flexShrink: 0 },
  controls: { gap: GAP },
  controlRow: { flexDirection: 'row' },
  flexible: { flex: 1 },
  decline: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.control },
}));
