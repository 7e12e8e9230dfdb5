import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TileSlot } from '@/components/tile';
import { formatTileNames, TileRow } from '@/components/tile-row';
import { type Meld, MELD_KINDS } from '@/domain/tiles/hand';
import { SegmentedControl } from '@/ui/controls/segmented-control';

import { AreaCard, useAreaTileWidth } from './area-card';
import { RemoveButton } from './removable-tiles';
import { useHandTab } from '../hand-tab-state';

type MeldEditorProps = {
  melds: Meld[];
  /** A new meld must come from the concealed tiles. */
  isHandFull?: boolean;
  onRemove: (index: number) => void;
};

/** Entered melds, and the kind of meld that the next key adds. */
export const MeldEditor = observer(function MeldEditor({ melds, isHandFull, onRemove }: MeldEditorProps) {
  const { t } = useTranslation();
  const tileWidth = useAreaTileWidth();
  const hintKey = useHandTab().meldKind === 'chi' ? 'chi' : 'melds';
  return (
    <>
      <AreaCard hint={t(`hand.areaHints.${isHandFull ? 'fullHand' : hintKey}`)}>
        {melds.map((meld, index) => (
          <RemoveButton
            key={index}
            name={formatTileNames(t, meld.tiles)}
            style={styles.meld}
            onPress={() => onRemove(index)}
          >
            <View aria-hidden>
              <TileRow tiles={meld.tiles} tileWidth={tileWidth} isClosedKan={meld.kind === 'closedKan'} />
            </View>
          </RemoveButton>
        ))}
        <TileSlot width={tileWidth} variant="next" />
      </AreaCard>
      <MeldKindControl />
    </>
  );
});

const MeldKindControl = observer(function MeldKindControl() {
  const { t } = useTranslation();
  const tab = useHandTab();
  return (
    <SegmentedControl
      label={t('hand.meldKind')}
      values={MELD_KINDS}
      selectedValue={tab.meldKind}
      getValueLabel={(kind) => t(`hand.meldKinds.${kind}`)}
      onChange={(kind) => tab.setMeldKind(kind)}
    />
  );
});

const styles = StyleSheet.create({ meld: { marginRight: 6 } });
