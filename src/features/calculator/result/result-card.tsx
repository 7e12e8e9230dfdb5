import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ResultFooterMessage, ResultPanel } from '@/components/result-panel';
import type { OddsInputs } from '@/domain/odds/odds-inputs';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Column, Row } from '@/ui/layout/stack';

import { ResultBar } from './result-bar';
import { ResultFooter } from './result-footer';
import { ResultHeadline } from './result-headline';
import { ResultStats } from './result-stats';

/** The height of a compact card's content. A conflict keeps it, so that the controls below do not move. */
const MIN_CONTENT_HEIGHT = 125;

export const ResultCard = observer(function ResultCard() {
  const { results } = useStores();
  if (results.hasConflict && results.modelInputs) return <ConflictCard inputs={results.modelInputs} />;
  return (
    <ResultPanel style={styles.panel} footer={<ResultFooter />}>
      <Column gap={0} style={styles.result}>
        <ResultHeadline />
        <ResultBar />
        <ResultStats />
      </Column>
    </ResultPanel>
  );
});

function ConflictCard({ inputs: { tileCount, unseenTileCount } }: { inputs: OddsInputs }) {
  const { t } = useTranslation();
  return (
    <ResultPanel style={styles.panel} footer={<ResultFooterMessage message={t('result.conflictAdvice')} />}>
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
    </ResultPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  result: { flexGrow: 1, justifyContent: 'space-between' },
  conflict: { flexGrow: 1, minHeight: MIN_CONTENT_HEIGHT, justifyContent: 'center' },
});
