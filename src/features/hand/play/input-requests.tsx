import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { zip } from 'remeda';

import { formatWind } from '@/components/format-round';
import { Tile } from '@/components/tile';
import { WINDS } from '@/domain/rules/seats';
import { setSeat } from '@/domain/situation/commands/calculator';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { GAP, RADII, SCREEN_PADDING } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { useHandTab } from '../hand-tab-state';

const WIND_TILES = ['1z', '2z', '3z', '4z'] as const;

/** The last row of a result card: asks for the first of left-out melds, a threat's discards and new scores. */
export const InputRequest = observer(function InputRequest() {
  const { t } = useTranslation();
  const tab = useHandTab();
  const { impliedMeldCount, assumptions } = useStores().draft.fields;
  const position = tab.threatWithoutDiscards;

  if (impliedMeldCount > 0) {
    return (
      <CardLink
        label={t('hand.requests.melds', { count: impliedMeldCount })}
        caption={tab.view === 'win' ? undefined : t('hand.requests.meldsCaption', { han: assumptions.han })}
        onPress={() => tab.setEditTarget({ owner: 'player', area: 'melds' })}
      />
    );
  }
  if (tab.view === 'win') return null;
  if (position === null) return <ScoresRequest />;
  return (
    <CardLink
      label={t('hand.requests.discards', { opponent: t(`opponents.positions.${position}`) })}
      caption={t('hand.requests.discardsCaption')}
      onPress={() => tab.setEditTarget({ owner: position, area: 'discards' })}
    />
  );
});

export const ScoresRequest = observer(function ScoresRequest() {
  const { t } = useTranslation();
  if (!useStores().draft.fields.hasOutdatedScores) return null;
  return (
    <CardLink
      label={t('round.placement.titles.outdated')}
      caption={t('hand.requests.scoresCaption')}
      onPress={() => router.navigate('/round')}
    />
  );
});

type CardLinkProps = { label: string; caption?: string; onPress: () => void };

export function CardLink({ label, caption, onPress }: CardLinkProps) {
  const styles = useStyles();
  return (
    <Pressable accessibilityLabel={label} accessibilityHint={caption} style={styles.link} onPress={onPress}>
      <View style={styles.linkText}>
        <Text size="label" weight="bold" color="onResultAccent">
          {label}
        </Text>
        {caption !== undefined && (
          <Text size="footnote" weight="semibold" color="onResultAccent">
            {caption}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={18} color="onResultAccent" />
    </Pressable>
  );
}

/** Asks for the seat once a wind in the hand makes it matter. */
export const SeatQuestion = observer(function SeatQuestion() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { draft } = useStores();
  if (!useHandTab().needsSeat) return null;
  return (
    <View style={styles.question}>
      <View style={styles.questionText}>
        <Text size="label" weight="bold" color="warning">
          {t('hand.requests.seat')}
        </Text>
        <Text size="footnote" weight="semibold" color="warning">
          {t('hand.requests.seatCaption')}
        </Text>
      </View>
      <View style={styles.seats}>
        {zip(WINDS, WIND_TILES).map(([wind, tile]) => (
          <Pressable
            key={wind}
            accessibilityLabel={`${t('calculator.seat')}: ${formatWind(t, wind)}`}
            isRepeatable={false}
            style={styles.seat}
            onPress={() => draft.applyCommand(setSeat, wind)}
          >
            <Tile tile={tile} width={34} height={40} />
          </Pressable>
        ))}
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: SCREEN_PADDING + 2,
    paddingRight: 10,
    paddingVertical: 4,
    backgroundColor: colors.resultAccent,
  },
  linkText: { flex: 1 },
  question: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SCREEN_PADDING,
    paddingRight: 6,
    paddingVertical: 4,
    borderRadius: RADII.card,
    backgroundColor: colors.warningContainer,
  },
  questionText: { maxWidth: '100%' },
  seats: { flexDirection: 'row' },
  seat: { alignItems: 'center', justifyContent: 'center' },
}));
