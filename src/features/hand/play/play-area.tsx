import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { formatPlanLabel } from '@/components/plans/format-plan';
import { WaitList } from '@/components/plans/wait-list';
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
  const { canPinPanels, isTablet } = useWindowLayout();
  const ResultCard = RESULT_CARDS[view];
  const turnControls =
    view === 'win' ? (
      <WinTypeControl />
    ) : (
      <>
        <TurnPrompt view={view} />
        {view === 'discard' && <DiscardPicker />}
      </>
    );
  const opponentChips = view !== 'win' && <OpponentChips />;
  return (
    <>
      {/* The key resets the scroll offset, so that each step of a turn starts at its result. */}
      <ScrollSection key={view}>
        {!canPinPanels && <HandHeader />}
        <ResultCard />
        {view !== 'incomplete' && <SeatQuestion />}
        {!canPinPanels && turnControls}
        {!canPinPanels && opponentChips}
        {view !== 'discard' && <ReviewEntry />}
        {/* Last, so that nothing moves when the search adds its rows. */}
        <OtherPlans />
        {isTablet && view === 'draw' && <InlineWaitList />}
      </ScrollSection>
      <PinnedSection>
        {view === 'win' && <HandStrip />}
        {canPinPanels && opponentChips}
        {canPinPanels && turnControls}
        {hasKeyboard && <HandStrip />}
      </PinnedSection>
      <ResultAnnouncer />
    </>
  );
});

/** A tablet has room for the part of the details that lists every wait or accepted tile. */
const InlineWaitList = observer(function InlineWaitList() {
  const { shownPlan } = useHandTab();
  return shownPlan && <WaitList plan={shownPlan.plan} />;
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
