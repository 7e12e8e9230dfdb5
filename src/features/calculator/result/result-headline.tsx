import Bookmark from 'lucide-react-native/icons/bookmark';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PLACEHOLDER } from '@/components/result-panel';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Column, Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { formatResultTitle, formatResultValue } from './format-result';

/** From this `scaledHeight`, the full-size number and all compact controls fit together. */
const MIN_HEIGHT_FOR_FULL_SIZE = 695;

export const ResultHeadline = observer(function ResultHeadline() {
  const { t } = useTranslation();
  const stores = useStores();
  const { canPinPanels, isStacked, scaledHeight } = useWindowLayout();
  // A card that scrolls has room for the full size.
  const isSmall = canPinPanels && scaledHeight < MIN_HEIGHT_FOR_FULL_SIZE;
  const title = formatResultTitle(t, stores);

  return (
    <View>
      {/* The `accessibilityLabel` of each value includes its title. */}
      <Row aria-hidden justify="space-between" style={styles.titles}>
        <Text size="caption" weight="semibold" color="resultMuted" style={styles.title}>
          {title}
        </Text>
        <Text size="caption" weight="semibold" color="resultMuted" style={styles.fixedWidth}>
          {t('result.drawsLeft')}
        </Text>
      </Row>
      <Row justify="space-between">
        <Row gap={2} style={styles.baseline}>
          <ResultValue title={title} isSmall={isSmall} />
          {stores.calculator.resultKind !== 'win' && (
            <Text aria-hidden size={isSmall ? 'subtitle' : 'numeral'} weight="bold" color="resultText">
              %
            </Text>
          )}
        </Row>
        {!isStacked && <SituationTags isFlexible />}
        <DrawCount />
      </Row>
      {isStacked && <SituationTags />}
    </View>
  );
});

const ResultValue = observer(function ResultValue({ title, isSmall }: { title: string; isSmall: boolean }) {
  const value = formatResultValue(useStores());
  return (
    <Text
      accessibilityLabel={`${title}: ${value ? value.digits + value.unit : PLACEHOLDER}`}
      size={isSmall ? 'title' : 'display'}
      weight="bold"
      color={value ? 'resultText' : 'resultNeutral'}
    >
      {value?.digits ?? '––.–'}
    </Text>
  );
});

const DrawCount = observer(function DrawCount() {
  const { t } = useTranslation();
  const { drawCount } = useStores().calculator;
  return (
    <Text
      accessibilityLabel={`${t('result.drawsLeft')}: ${drawCount}`}
      size="numeral"
      weight="bold"
      color="resultText"
      style={styles.drawCount}
    >
      {drawCount}
    </Text>
  );
});

/** The name of the saved situation, and the facts that limit or qualify the result. */
const SituationTags = observer(function SituationTags({ isFlexible }: { isFlexible?: boolean }) {
  const { t } = useTranslation();
  const { calculator, draft, savedSituations } = useStores();
  // In a compact window, the warning beside the Unseen tiles stepper is outside the viewport.
  const { isCompact } = useWindowLayout();
  const savedSituation = savedSituations.findSituation(draft.savedSituationId);
  const isValueAssumed = calculator.handLink === 'linked' && draft.fields.impliedMeldCount > 0;

  return (
    <Column gap={2} isFlexible={isFlexible}>
      {savedSituation && (
        <Row gap={4}>
          <Icon icon={Bookmark} size={13} color="resultMuted" />
          <Text size="caption" weight="semibold" color="resultMuted" numberOfLines={1}>
            {savedSituation.name}
          </Text>
        </Row>
      )}
      <Row canWrap gap={2}>
        {calculator.tags.map((tag) => (
          <Tag key={tag} label={t(`plans.tags.${tag}`)} tone="resultDanger" />
        ))}
        {isCompact && calculator.suggestedUnseenTileCount !== null && (
          <Tag label={t('result.checkUnseen')} tone="resultAccent" />
        )}
        {isValueAssumed && (
          <Tag label={t('plans.assumedHan', { han: draft.fields.assumptions.han })} tone="resultMuted" />
        )}
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  titles: { alignItems: 'flex-end' },
  title: { flex: 1 },
  fixedWidth: { flexShrink: 0 },
  baseline: { alignItems: 'baseline' },
  drawCount: { flexShrink: 0, alignSelf: 'flex-start' },
});
