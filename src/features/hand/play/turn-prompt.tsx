import type { TFunction } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { GAP, MIN_TOUCH_SIZE, RADII } from '@/ui/theme/theme';

import { type HandTabState, type PlayView, useHandTab } from '../hand-tab-state';

function formatDrawPrompt(t: TFunction, tab: HandTabState): string {
  if (tab.isReplacementDraw) return t('hand.prompts.replacementDraw');
  if (!tab.hasDrawsLeft) return t('hints.noDraws');
  if (tab.isInRiichi) return t('hand.prompts.riichiDraw');
  return t(tab.isWaiting ? 'hand.prompts.tenpaiDraw' : 'hand.prompts.draw');
}

/** Names the next tap. It also offers a kan, or a call while the main button is Next round. */
export const TurnPrompt = observer(function TurnPrompt({ view }: { view: Exclude<PlayView, 'win'> }) {
  const { t } = useTranslation();
  const tab = useHandTab();
  return (
    <View style={styles.row}>
      <Text accessibilityRole="header" size="label" weight="bold" style={styles.prompt}>
        {view === 'draw' ? formatDrawPrompt(t, tab) : t(`hand.prompts.${view}`)}
      </Text>
      {view === 'discard' && (
        <Text size="caption" weight="semibold" color="textMuted">
          {t('plans.risk')}
        </Text>
      )}
      {(tab.canDeclareKan || tab.canCallAfterLastDraw) && (
        <Button
          label={t(tab.canDeclareKan ? 'hand.actions.kan' : 'hand.actions.call')}
          tone="secondary"
          style={styles.callButton}
          onPress={() => tab.showSheet('calls')}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
  // Yoga would shrink a shrinkable prompt instead of wrapping the button.
  prompt: { flexGrow: 1, flexShrink: 0, maxWidth: '100%' },
  callButton: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, minWidth: 76, borderRadius: RADII.control },
});
