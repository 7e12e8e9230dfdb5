import { compareStructural, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinFacts } from '@/components/plans/format-plan';
import { formatVerdict } from '@/components/verdict-badge';
import { isHandSituation, type SavedSituation } from '@/domain/situation/saved-situation';
import { useLanguage } from '@/i18n/create-i18n';
import { formatDate } from '@/i18n/format';
import { useResults } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { GAP, RADII, SCREEN_PADDING } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { formatMode } from './describe-situation';
import { HandPicture } from './hand-picture';
import { ResultLine } from './result-line';
import { createPlaceholderSummary, summarizeResults } from './summarize-results';

export type SavedRowProps = {
  savedSituation: SavedSituation;
  /** Observable. If it is given, the row's hand is not searched until it has the row's id. */
  viewedIds?: { has: (id: string) => boolean };
};

type SavedRowContentProps = SavedRowProps & {
  onOpen: () => void;
  onEdit: () => void;
  onDelete: () => void;
};

/** The card of a Saved row. The results of a hand fill in when its search has run. */
export const SavedRowContent = observer(function SavedRowContent({
  savedSituation,
  viewedIds,
  onOpen,
  onEdit,
  onDelete,
}: SavedRowContentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { id, name, note, situation, history, createdAt } = savedSituation;
  const results = useResults(situation);
  const summary = useMemo(() => {
    const isDeferred = () => situation.source === 'hand' && viewedIds?.has(id) === false;
    return computed(
      () => (isDeferred() ? createPlaceholderSummary(t) : summarizeResults(t, situation, results)),
      { equals: compareStructural },
    );
  }, [t, id, situation, results, viewedIds]);
  const { stats, verdict } = summary.get();

  const modeName = useMemo(() => formatMode(t, situation), [t, situation]);
  const subtitle = joinFacts([
    modeName,
    history && t('saved.playedTurns', { count: history.turnCount }),
    formatDate(createdAt, language),
  ]);
  const statTexts = stats.map(({ label, value }) => `${label} ${value}`);

  return (
    <Pressable
      accessibilityLabel={joinFacts(
        [name, ...statTexts, verdict && formatVerdict(t, verdict), subtitle],
        ', ',
      )}
      accessibilityHint={t(isHandSituation(situation) ? 'saved.handRowHint' : 'saved.rowHint')}
      accessibilityActions={[
        { name: 'edit', label: t('saved.edit') },
        { name: 'delete', label: t('common.delete') },
      ]}
      isInsideGesture
      isRepeatable={false}
      style={styles.card}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        if (actionName === 'edit') onEdit();
        if (actionName === 'delete') onDelete();
      }}
      onPress={onOpen}
    >
      <View style={styles.heading}>
        <Text weight="bold">{name}</Text>
        <Text size="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <HandPicture hand={situation.hand} />
      <ResultLine stats={stats} verdict={verdict} surface="card" />
      {note.trim() !== '' && (
        <Text size="label" color="textMuted" numberOfLines={2}>
          {note}
        </Text>
      )}
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // `paddingRight` keeps the text clear of the row's menu button.
  heading: { gap: 1, paddingRight: 26 },
}));
