import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { formatPlanLabel } from '@/components/plans/format-plan';
import { useDebouncedAnnouncement } from '@/ui/feedback/announcements';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { DiscardCard, DiscardPicker } from './discard-view';
import { DrawCard } from './draw-card';
import { HandStrip } from './hand-strip';
import { IncompleteCard } from './incomplete-card';
import { SeatQuestion } from './input-requests';
import { OtherPlans } from './other-plans';
import { ReviewEntry } from './review-entry';
import { TurnPrompt } from './turn-prompt';
import { WinCard, WinTypeControl } from './win-view';
import { HandHeader } from '../hand-header';
import { PinnedSection, ScrollSection } from '../hand-layout';
import { useHandTab } from '../hand-tab-state';
import { OpponentChips } from '../opponent-chips';

const RESULT_CARDS = { incomplete: IncompleteCard, draw: DrawCard, discard: DiscardCard, win: WinCard };

/** The result above the controls of a turn. At large text sizes only the hand's row stays pinned. */
export const PlayArea = observer(function PlayArea() {
  const { view, hasKeyboard } = useHandTab();
  const { canPinPanels } = useWindowLayout();
  const ResultCard = RESULT_CARDS[view];
  const turnControls =
    view === 'win' ? (
      <WinTypeControl />
    ) : (
      <>
        <OpponentChips />
        <TurnPrompt view={view} />
        {view === 'discard' && <DiscardPicker />}
      </>
    );
  return (
    <>
      {/* The key resets the scroll offset, so that each step of a turn starts at its result. */}
      <ScrollSection key={view}>
        {!canPinPanels && <HandHeader />}
        <ResultCard />
        {view !== 'incomplete' && <SeatQuestion />}
        {!canPinPanels && turnControls}
        {view !== 'discard' && <ReviewEntry />}
        {/* Last, so that nothing moves when the search adds its rows. */}
        <OtherPlans />
      </ScrollSection>
      <PinnedSection>
        {view === 'win' && <HandStrip />}
        {canPinPanels && turnControls}
        {hasKeyboard && <HandStrip />}
      </PinnedSection>
      <ResultAnnouncer />
    </>
  );
});

const ResultAnnouncer = observer(function ResultAnnouncer() {
  const { t } = useTranslation();
  const { view, shownPlan, missingTileCount } = useHandTab();
  const planLabel = shownPlan && formatPlanLabel(t, shownPlan);
  const messages = {
    incomplete: t('hand.missingTiles', { count: missingTileCount }),
    draw: planLabel,
    discard: planLabel,
    win: t('plans.complete'),
  };
  useDebouncedAnnouncement(messages[view]);
  return null;
});
