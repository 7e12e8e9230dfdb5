import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { range } from 'remeda';

import { listOwnPile } from '@/components/pile-tile';
import { TileSlot } from '@/components/tile';
import { setHandStatus } from '@/domain/situation/commands/calculator';
import {
  canAppendMeld,
  removeFromHand,
  toggleOwnDiscardCalled,
} from '@/domain/situation/commands/hand-edits';
import type { HandArea } from '@/domain/tiles/edit-hand';
import { countHandTiles, MAX_HAND_TILE_COUNT } from '@/domain/tiles/hand';
import { useStores } from '@/stores/stores-context';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { SwitchRow } from '@/ui/controls/switch-row';
import { Card } from '@/ui/layout/card';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { AREA_TILE_GAP, AreaCard, useAreaTileWidth } from './area-card';
import { MeldEditor } from './meld-editor';
import { PileEditor } from './pile-editor';
import { RemovableHandTiles, RemovableTiles } from './removable-tiles';
import { useHandTab } from '../hand-tab-state';

const HAND_AREAS: HandArea[] = ['concealedTiles', 'melds', 'discardedTiles', 'seenTiles'];
const HAND_COLUMN_COUNT = 7;
/** The horizontal padding and border of `AreaCard`. */
const CARD_INSET = 26;

export function PlayerAreaControl({ area }: { area: HandArea }) {
  const { t } = useTranslation();
  const tab = useHandTab();
  return (
    <SegmentedControl
      label={t('hand.area')}
      values={HAND_AREAS}
      selectedValue={area}
      getValueLabel={(value) => t(`hand.areas.${value}`)}
      onChange={(value) => tab.setEditTarget({ owner: 'player', area: value })}
    />
  );
}

/** One area of the player's own tiles. */
export const PlayerPanel = observer(function PlayerPanel({ area }: { area: HandArea }) {
  const { t } = useTranslation();
  const { draft } = useStores();
  const tileWidth = useAreaTileWidth();
  const { hand } = draft.fields;
  const removeEntry = (index: number) => draft.applyCommand(removeFromHand, area, index);

  switch (area) {
    case 'concealedTiles':
      return <ConcealedTiles />;
    case 'melds':
      return (
        <MeldEditor melds={hand.melds} isHandFull={!canAppendMeld(draft.fields)} onRemove={removeEntry} />
      );
    case 'discardedTiles':
      return (
        <>
          <RiichiSwitch />
          <PileEditor
            discards={listOwnPile(hand)}
            hint={t('hand.areaHints.discardedTiles')}
            onToggleCalled={(index) => draft.applyCommand(toggleOwnDiscardCalled, index)}
            onRemove={removeEntry}
          />
        </>
      );
    case 'seenTiles':
      return (
        <AreaCard hint={t('hand.areaHints.seenTiles')}>
          <RemovableTiles tiles={hand.seenTiles} tileWidth={tileWidth} onRemove={removeEntry} />
          <TileSlot width={tileWidth} variant="next" />
        </AreaCard>
      );
  }
});

const ConcealedTiles = observer(function ConcealedTiles() {
  const { t } = useTranslation();
  const { contentWidth } = useWindowLayout();
  const { hand, impliedMeldCount } = useStores().draft.fields;
  const tileWidth =
    Math.floor((contentWidth - CARD_INSET + AREA_TILE_GAP) / HAND_COLUMN_COUNT) - AREA_TILE_GAP;
  return (
    <AreaCard hint={t('hand.areaHints.concealedTiles')}>
      <RemovableHandTiles tileWidth={tileWidth} />
      {range(0, MAX_HAND_TILE_COUNT - countHandTiles(hand, impliedMeldCount)).map((index) => (
        <TileSlot key={index} width={tileWidth} variant={index === 0 ? 'next' : 'empty'} />
      ))}
    </AreaCard>
  );
});

/** Absent if the tiles rule out a riichi. */
const RiichiSwitch = observer(function RiichiSwitch() {
  const { t } = useTranslation();
  const { draft } = useStores();
  const { canBeInRiichi, isInRiichi } = useHandTab();
  if (!canBeInRiichi) return null;
  return (
    <Card style={styles.riichiCard}>
      <SwitchRow
        label={t('hand.ownRiichi')}
        isOn={isInRiichi}
        onChange={(isOn) => draft.applyCommand(setHandStatus, isOn ? 'riichi' : 'closed')}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ riichiCard: { paddingHorizontal: 12 } });
