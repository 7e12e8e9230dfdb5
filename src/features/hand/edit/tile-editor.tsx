import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { OpponentAreaControl, OpponentPanel } from './opponent-panel';
import { PlayerAreaControl, PlayerPanel } from './player-panel';
import { ResultBanner } from './result-banner';
import { PinnedSection, ScrollSection, useIsNarrow } from '../hand-layout';
import { useHandTab } from '../hand-tab-state';
import type { TileTarget } from './tile-target';

/** Shows the list that the keyboard fills, under a one-line result. Nothing here plays a turn. */
export function TileEditor({ target }: { target: TileTarget }) {
  const tab = useHandTab();
  const { canPinPanels } = useWindowLayout();
  const isNarrow = useIsNarrow();
  // A narrow phone is also too short for the banner above an opponent's panel.
  const hasBanner = canPinPanels && (target.owner === 'player' || !isNarrow);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      tab.setEditTarget(null);
      return true;
    });
    return () => subscription.remove();
  }, [tab]);

  return (
    <>
      <ScrollSection followsEnd={canPinPanels}>
        {hasBanner && <ResultBanner />}
        <Panel target={target} />
        {!canPinPanels && <AreaControl target={target} />}
      </ScrollSection>
      {canPinPanels && (
        <PinnedSection>
          <AreaControl target={target} />
        </PinnedSection>
      )}
    </>
  );
}

function Panel({ target }: { target: TileTarget }) {
  return target.owner === 'player' ? <PlayerPanel area={target.area} /> : <OpponentPanel {...target} />;
}

function AreaControl({ target }: { target: TileTarget }) {
  return target.owner === 'player' ? (
    <PlayerAreaControl area={target.area} />
  ) : (
    <OpponentAreaControl {...target} />
  );
}
