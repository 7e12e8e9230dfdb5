import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { doNothing } from 'remeda';

import { getTileName, Tile, TileSlot } from '@/components/tile';
import { useSectionGap } from '@/components/use-section-gap';
import { useStores } from '@/stores/stores-context';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { SCREEN_PADDING } from '@/ui/theme/theme';

import { HAND_TARGET } from './edit/tile-target';
import { useIsNarrow } from './hand-layout';
import { useHandTab } from './hand-tab-state';

const TILE_WIDTH = 24;
/** Below this width, times the text scale, the main button moves to a row of its own. */
const MIN_MAIN_BUTTON_WIDTH = 115;

export const HandActionRow = observer(function HandActionRow() {
  const { t } = useTranslation();
  const tab = useHandTab();
  const gap = useSectionGap();
  const labelPosition = useLabelPosition();
  return (
    <View style={[styles.row, { paddingTop: gap - 1, paddingBottom: gap }]}>
      <UndoButton />
      {tab.isEditing ? (
        <MainButton label={t('common.done')} onPress={() => tab.setEditTarget(null)} />
      ) : (
        <>
          <IconButton
            icon={Pencil}
            label={t('hand.actions.edit')}
            labelPosition={labelPosition}
            onPress={() => tab.setEditTarget(HAND_TARGET)}
          />
          <IconButton
            icon={BookmarkPlus}
            label={t('common.save')}
            labelPosition={labelPosition}
            onPress={() => router.navigate('/save')}
          />
          <TurnButton />
        </>
      )}
    </View>
  );
});

function useLabelPosition() {
  return useWindowLayout().isStacked ? 'hidden' : 'below';
}

const UndoButton = observer(function UndoButton() {
  const { t } = useTranslation();
  const { draft } = useStores();
  return (
    <IconButton
      icon={Undo2}
      label={t('common.undo')}
      labelPosition={useLabelPosition()}
      isDisabled={!draft.canUndo}
      onPress={() => draft.undo()}
    />
  );
});

const TurnButton = observer(function TurnButton() {
  const { t } = useTranslation();
  const tab = useHandTab();
  const { view } = tab;

  if (view === 'discard') return <PlayPlanButton />;
  if (view === 'incomplete') {
    return (
      <MainButton
        label={t('hand.actions.typeHand')}
        tone="secondary"
        onPress={() => router.navigate('/hand-notation')}
      />
    );
  }
  if (view === 'win' || tab.isInRiichi || !tab.hasDrawsLeft) {
    return (
      <MainButton
        label={t('round.next.title')}
        tone={view === 'win' ? 'primary' : 'secondary'}
        onPress={() => tab.showSheet('nextRound')}
      />
    );
  }
  return (
    <MainButton
      label={t('hand.actions.call')}
      tone="secondary"
      isDisabled={tab.isReplacementDraw}
      onPress={() => tab.showSheet('calls')}
    />
  );
});

/** Plays the selected plan. A Fold that names no tile asks for the threat's discards instead. */
const PlayPlanButton = observer(function PlayPlanButton() {
  const { t } = useTranslation();
  const { draft } = useStores();
  const tab = useHandTab();
  const isNarrow = useIsNarrow();
  const { shownPlan, threatWithoutDiscards } = tab;

  if (shownPlan === null) {
    // Not disabled, because the dimmed style would flash on every turn.
    return (
      <MainButton
        label={t('hand.actions.discard')}
        accessibilityLabel={t('plans.pending')}
        onPress={doNothing()}
      >
        <TileSlot width={TILE_WIDTH} variant="pending" />
      </MainButton>
    );
  }

  const { action, discardTile: tile } = shownPlan.plan;
  if (tile === null) {
    return (
      <MainButton
        label={t(threatWithoutDiscards ? 'hand.actions.enterDiscards' : 'hand.prompts.discard')}
        tone="secondary"
        isDisabled={threatWithoutDiscards === null}
        onPress={() =>
          tab.setEditTarget(threatWithoutDiscards && { owner: threatWithoutDiscards, area: 'discards' })
        }
      />
    );
  }

  const declaresRiichi = action === 'riichi' && !tab.isInRiichi;
  const label =
    declaresRiichi || action === 'fold'
      ? t(isNarrow ? `plans.actions.${action}` : `hand.actions.${action}With`)
      : t('hand.actions.discard');
  return (
    <MainButton
      label={label}
      accessibilityLabel={`${label} ${getTileName(t, tile)}`}
      onPress={() => draft.playDiscard({ tile, declaresRiichi })}
    >
      <Tile tile={tile} width={TILE_WIDTH} />
    </MainButton>
  );
});

function MainButton(props: ComponentProps<typeof Button>) {
  const { isCompact, textScale } = useWindowLayout();
  return (
    <Button
      style={[
        styles.mainButton,
        isCompact && styles.compactButton,
        { flexBasis: MIN_MAIN_BUTTON_WIDTH * textScale },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingHorizontal: SCREEN_PADDING,
  },
  compactButton: { minHeight: 48 },
  mainButton: { flexGrow: 1, marginLeft: 4, paddingHorizontal: 6 },
});
