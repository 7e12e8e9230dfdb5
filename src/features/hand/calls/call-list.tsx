import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { groupBy } from 'remeda';

import { joinFacts } from '@/components/plans/format-plan';
import { evaluateCall } from '@/domain/advice/advise-calls';
import { calculateHandShanten } from '@/domain/situation/hand-phase';
import { calculateShantenAfterCall, type LegalCall, listCallTiles } from '@/domain/situation/legal-calls';
import type { Situation } from '@/domain/situation/situation';
import type { Hand } from '@/domain/tiles/hand';
import { findRedFive } from '@/domain/tiles/tile';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Card, Divider } from '@/ui/layout/card';
import { useCloseSheet } from '@/ui/sheet/sheet-context';

import {
  type CallBadge,
  canWinByRon,
  createVerdictBadge,
  formatCallFacts,
  formatCallTitle,
} from './format-call';
import { MeldRow } from './meld-row';

const SECTIONS = ['winning', 'advancing', 'other', 'kan'] as const;

/** The section needs no search, so a row stays where it is when its result arrives. */
function getSection(hand: Hand, call: LegalCall): (typeof SECTIONS)[number] {
  if (call.kind === 'openKan') return 'kan';
  const shanten = calculateShantenAfterCall(hand, call);
  if (shanten < 0) return 'winning';
  return shanten < calculateHandShanten(hand) ? 'advancing' : 'other';
}

/** Whether `call` uses a plain five although the hand holds the red one. */
function keepsRedFive({ concealedTiles }: Hand, { handTiles }: LegalCall): boolean {
  return handTiles
    .map(findRedFive)
    .some((redFive) => redFive && concealedTiles.includes(redFive) && !handTiles.includes(redFive));
}

type CallListProps = { situation: Situation; calls: LegalCall[]; onSelect: (call: LegalCall) => void };

/** Every legal call against passing, in tile order within each section. */
export function CallList({ situation, calls, onSelect }: CallListProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const callsBySection = groupBy(calls, (call) => getSection(situation.hand, call));
  return (
    <>
      {SECTIONS.filter((section) => section in callsBySection).map((section) => (
        <Fragment key={section}>
          <Text
            accessibilityRole="header"
            size="label"
            weight="semibold"
            color="textMuted"
            style={styles.caption}
          >
            {t(`callOrPass.sections.${section}`)}
          </Text>
          <Card testID={`${section}-calls`}>
            {callsBySection[section]?.map((call, index) => (
              <Fragment key={`${call.calledTile} ${call.handTiles.join('')}`}>
                {index > 0 && <Divider />}
                {call.kind === 'openKan' ? (
                  <MeldRow
                    tiles={listCallTiles(call)}
                    title={formatCallTitle(t, call)}
                    onPress={() => closeSheet(() => onSelect(call))}
                  />
                ) : (
                  <RankedCallRow
                    situation={situation}
                    call={call}
                    onPress={() => closeSheet(() => onSelect(call))}
                  />
                )}
              </Fragment>
            ))}
          </Card>
        </Fragment>
      ))}
    </>
  );
}

type RankedCallRowProps = { situation: Situation; call: LegalCall; onPress: () => void };

const RankedCallRow = observer(function RankedCallRow({ situation, call, onPress }: RankedCallRowProps) {
  const { t } = useTranslation();
  const { evaluations, results, settings } = useStores();
  const advice = results.handAdvice;
  const callPlan = evaluations.getResult(evaluateCall, situation, call, settings.modelSettings);

  function createBadge(): CallBadge {
    if (advice && canWinByRon(advice, call.calledTile))
      return { label: t('callOrPass.verdicts.ron'), tone: 'warning' };
    return advice && callPlan ? createVerdictBadge(t, callPlan) : { label: '…', tone: 'muted' };
  }

  const facts = joinFacts([
    callPlan
      ? formatCallFacts(t, callPlan, calculateShantenAfterCall(situation.hand, call))
      : t('plans.pending'),
    keepsRedFive(situation.hand, call) && t('callOrPass.keepsRedFive'),
  ]);
  return (
    <MeldRow
      tiles={listCallTiles(call)}
      title={formatCallTitle(t, call)}
      facts={facts}
      badge={createBadge()}
      onPress={onPress}
    />
  );
});

const styles = StyleSheet.create({ caption: { paddingHorizontal: 2 } });
