import Bookmark from 'lucide-react-native/icons/bookmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { ResultPanel } from '@/components/result-panel';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Column, Row } from '@/ui/layout/stack';

import { ResultFooter } from './result-footer';
import { ResultBar, ResultHeadline, ResultStats } from './result-values';
import { useCalculateListener } from './use-calculate-listener';

const PULSE_SCALE = 1.02;
const PULSE_TIMING = { duration: 100 };

export const ResultCard = observer(function ResultCard() {
  const { results } = useStores();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useCalculateListener(() =>
    scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING))),
  );

  return (
    <Animated.View style={[styles.grow, pulseStyle]}>
      <ResultPanel style={styles.grow} footer={<ResultFooter />}>
        {results.hasConflict ? (
          <ConflictMessage />
        ) : (
          <>
            <Column gap={0}>
              <ResultHeadline />
              <SituationTags />
            </Column>
            <ResultBar />
            <ResultStats />
          </>
        )}
      </ResultPanel>
    </Animated.View>
  );
});

/** The name of the loaded situation and the "Tsumo only" tag. */
const SituationTags = observer(function SituationTags() {
  const { t } = useTranslation();
  const { calculator, savedSituations } = useStores();
  const situation = savedSituations.findSituation(calculator.loadedSituationId);
  const isTsumoOnly = calculator.fields.isTsumoOnly && calculator.fields.mode !== 'target';
  if (situation === undefined && !isTsumoOnly) return null;

  return (
    <Row style={styles.tags}>
      {situation && (
        <Row gap={4} isFlexible>
          <Icon icon={Bookmark} size={13} color="resultMuted" />
          <Text size="caption" weight="semibold" color="resultMuted" numberOfLines={1}>
            {situation.name}
          </Text>
        </Row>
      )}
      {isTsumoOnly && <Tag label={t('pushFold.tsumoOnly')} tone="resultMuted" />}
    </Row>
  );
});

const ConflictMessage = observer(function ConflictMessage() {
  const { t } = useTranslation();
  const { tileCount, unseenTileCount } = useStores().calculator;
  return (
    <Column accessible accessibilityRole="alert" gap={4} style={styles.conflict}>
      <Row>
        <Icon icon={TriangleAlert} color="resultDanger" />
        <Text size="subtitle" weight="bold" color="resultDanger">
          {t('result.conflictTitle')}
        </Text>
      </Row>
      <Text weight="semibold" color="resultText">
        {t('result.conflictMessage', { tileCount, unseenTileCount })}
      </Text>
    </Column>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  tags: { marginTop: -2 },
  conflict: { flexGrow: 1, minHeight: 110, justifyContent: 'center' },
});
