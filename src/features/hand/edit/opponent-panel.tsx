import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listOpponentPile } from '@/components/pile-tile';
import { TileSlot } from '@/components/tile';
import { estimateDealInCost } from '@/domain/danger/deal-in-cost';
import { countLiveSuji, SUJI_COUNT } from '@/domain/danger/live-suji';
import type { OpponentPosition } from '@/domain/rules/seats';
import {
  type OpponentArea,
  removeFromOpponent,
  setOpponentState,
  setRiichiDiscard,
  toggleOpponentDiscardCalled,
} from '@/domain/situation/commands/opponents';
import { OPPONENT_STATES, type OpponentState } from '@/domain/situation/opponents';
import { formatPoints } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { Section } from '@/ui/layout/section';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { AreaCard, useAreaTileWidth } from './area-card';
import { MeldEditor } from './meld-editor';
import { PileEditor } from './pile-editor';
import { RemovableTiles } from './removable-tiles';
import type { OpponentTarget } from './tile-target';
import { useHandTab } from '../hand-tab-state';
import { OpponentChips } from '../opponent-chips';

const RIICHI_AREAS: OpponentArea[] = ['discards', 'passedTiles', 'melds'];
const AREAS: OpponentArea[] = ['discards', 'melds'];

/** One opponent's state, and one area of their tiles. At large text sizes the tiles come first. */
export function OpponentPanel(target: OpponentTarget) {
  const { t } = useTranslation();
  const { canPinPanels } = useWindowLayout();
  const stateControl = <StateControl position={target.owner} />;
  const tiles = <OpponentTiles key={target.owner} {...target} />;
  return canPinPanels ? (
    <>
      <OpponentChips />
      {stateControl}
      {tiles}
    </>
  ) : (
    <Section title={t(`opponents.titles.${target.owner}`)}>
      {tiles}
      {stateControl}
    </Section>
  );
}

export const OpponentAreaControl = observer(function OpponentAreaControl({ owner, area }: OpponentTarget) {
  const { t } = useTranslation();
  const tab = useHandTab();
  return (
    <SegmentedControl
      label={t('hand.area')}
      values={tab.opponentStates[owner] === 'riichi' ? RIICHI_AREAS : AREAS}
      selectedValue={area}
      getValueLabel={(value) => t(`hand.areas.${value}`)}
      onChange={(value) => tab.setEditTarget({ owner, area: value })}
    />
  );
});

const StateControl = observer(function StateControl({ position }: { position: OpponentPosition }) {
  const { t } = useTranslation();
  const { draft } = useStores();
  return (
    <SegmentedControl<OpponentState>
      label={t(`opponents.titles.${position}`)}
      values={OPPONENT_STATES}
      selectedValue={useHandTab().opponentStates[position]}
      getValueLabel={(state) =>
        t(state === 'suspected' ? 'opponents.suspectedShort' : `opponents.states.${state}`)
      }
      onChange={(state) => draft.applyCommand(setOpponentState, position, state)}
    />
  );
});

const OpponentTiles = observer(function OpponentTiles({ owner: position, area }: OpponentTarget) {
  const { t } = useTranslation();
  const { draft } = useStores();
  const tileWidth = useAreaTileWidth();
  const opponent = draft.fields.opponents[position];
  const removeEntry = (index: number) => draft.applyCommand(removeFromOpponent, position, area, index);

  switch (area) {
    case 'discards':
      return (
        <PileEditor
          discards={listOpponentPile(opponent)}
          hint={t(opponent.discards.length === 0 ? 'hand.areaHints.noDiscards' : 'hand.areaHints.discards')}
          aside={<PileFacts position={position} />}
          onMarkRiichi={(index) => draft.applyCommand(setRiichiDiscard, position, index)}
          onToggleCalled={(index) => draft.applyCommand(toggleOpponentDiscardCalled, position, index)}
          onRemove={removeEntry}
        />
      );
    case 'passedTiles':
      return (
        <AreaCard hint={t('hand.areaHints.passedTiles')}>
          <RemovableTiles tiles={opponent.passedTiles} tileWidth={tileWidth} onRemove={removeEntry} />
          <TileSlot width={tileWidth} variant="next" />
        </AreaCard>
      );
    case 'melds':
      return <MeldEditor melds={opponent.melds} onRemove={removeEntry} />;
  }
});

const PileFacts = observer(function PileFacts({ position }: { position: OpponentPosition }) {
  const { t } = useTranslation();
  const { situation } = useHandTab();
  const liveCount = countLiveSuji(situation.opponents[position]);
  return (
    <View style={styles.facts}>
      <Fact
        label={t('hand.opponent.liveSuji')}
        value={t('hand.opponent.sujiCount', { liveCount, totalCount: SUJI_COUNT })}
      />
      <Fact
        label={t('hand.opponent.dealInCost')}
        value={formatPoints(estimateDealInCost(situation, position))}
      />
    </View>
  );
});

const Fact = memo(function Fact({ label, value }: { label: string; value: string }) {
  const { isCompact } = useWindowLayout();
  return (
    <View accessible accessibilityLabel={`${label}: ${value}`}>
      <Text size={isCompact ? 'footnote' : 'caption'} weight="semibold" color="textMuted">
        {label}
      </Text>
      <Text size={isCompact ? 'body' : 'subtitle'} weight="bold">
        {value}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({ facts: { maxWidth: '100%' } });
