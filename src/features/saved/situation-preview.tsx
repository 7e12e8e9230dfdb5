import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ResultPanel } from '@/components/result-panel';
import type { Situation } from '@/domain/situation/situation';
import { useResults } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Column } from '@/ui/layout/stack';
import { GAP } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { listContentFacts, suggestName } from './describe-situation';
import { HandPicture } from './hand-picture';
import { ResultLine } from './result-line';
import { summarizeResults } from './summarize-results';

type SituationPreviewProps = { situation: Situation; turnCount: number };

/** What a form stores under its name. */
export const SituationPreview = observer(function SituationPreview({
  situation,
  turnCount,
}: SituationPreviewProps) {
  const { t } = useTranslation();
  const results = useResults(situation);
  const hasPlan = situation.source === 'hand' && !results.handAdvice?.win;
  const facts = listContentFacts(t, { situation, plan: hasPlan ? results.selectedPlan : null, turnCount });
  return (
    <ResultPanel footer={<FactList facts={facts} />}>
      <Column>
        <Text size="label" weight="semibold" color="resultMuted">
          {suggestName(t, situation)}
        </Text>
        <HandPicture hand={situation.hand} />
        <ResultLine {...summarizeResults(t, situation, results)} surface="resultPanel" />
      </Column>
    </ResultPanel>
  );
});

function FactList({ facts }: { facts: string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.facts}>
      {facts.map((fact) => (
        <View key={fact} style={styles.fact}>
          <Text size="caption" weight="semibold" color="resultText">
            {fact}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 5,
    padding: 12,
    backgroundColor: colors.resultFooter,
  },
  fact: {
    maxWidth: '100%',
    paddingHorizontal: GAP,
    paddingVertical: 3,
    borderRadius: 11,
    backgroundColor: colors.resultTrack,
  },
}));
