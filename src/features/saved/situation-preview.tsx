import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ResultFooterMessage, ResultPanel, ResultStat } from '@/components/result-panel';
import { VerdictBadge } from '@/components/verdict-badge';
import type { Situation } from '@/domain/situation/situation';
import { useResults } from '@/stores/stores-context';
import { Row } from '@/ui/layout/stack';

import { formatContent, suggestName } from './describe-situation';
import { HandPicture } from './hand-picture';
import { summarizeResults } from './summarize-results';

type SituationPreviewProps = { situation: Situation; turnCount: number };

/** What a form stores under its name. */
export const SituationPreview = observer(function SituationPreview({
  situation,
  turnCount,
}: SituationPreviewProps) {
  const { t } = useTranslation();
  const results = useResults(situation);
  const { stats, verdict } = summarizeResults(t, situation, results);
  const hasPlan = situation.source === 'hand' && !results.handAdvice?.win;
  const content = formatContent(t, { situation, plan: hasPlan ? results.selectedPlan : null, turnCount });
  return (
    <ResultPanel footer={<ResultFooterMessage message={suggestName(t, situation)} caption={content} />}>
      {stats.length > 0 && (
        <Row canWrap justify="space-between">
          <Row canWrap style={styles.stats}>
            {stats.map((stat, index) => (
              <ResultStat
                key={stat.label}
                {...stat}
                valueColor={index === 0 ? 'resultAccent' : 'resultText'}
              />
            ))}
          </Row>
          {verdict && <VerdictBadge verdict={verdict} />}
        </Row>
      )}
      <HandPicture hand={situation.hand} />
    </ResultPanel>
  );
});

const styles = StyleSheet.create({ stats: { flexShrink: 1, columnGap: 16 } });
