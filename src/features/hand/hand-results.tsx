import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { INPUT_RANGES } from '@/domain/situation/input-ranges';
import { isEmptyHand } from '@/domain/tiles/hand';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { StepperRow } from '@/ui/controls/stepper';
import { Notice } from '@/ui/feedback/notice';
import { Card, Divider } from '@/ui/layout/card';
import { Column, Row } from '@/ui/layout/stack';

import { HandOptionRow } from './hand-option-row';

export const HandResults = observer(function HandResults() {
  const { t } = useTranslation();
  const { hand, analysis, impliedMeldCount } = useStores().handEditor;
  return (
    <>
      {impliedMeldCount > 0 && (
        <Notice tone="warning" message={t('hand.impliedMelds', { count: impliedMeldCount })} />
      )}
      {analysis === null && <StatusMessage status={isEmptyHand(hand) ? 'empty' : 'incomplete'} />}
      {analysis?.kind === 'complete' && <StatusMessage status="complete" />}
      <OptionList />
    </>
  );
});

function StatusMessage({ status }: { status: 'empty' | 'incomplete' | 'complete' }) {
  const { t } = useTranslation();
  return (
    <Column gap={4} style={styles.statusMessage}>
      <Text size="subtitle" weight="bold" align="center">
        {t(`hand.statuses.${status}.title`)}
      </Text>
      <Text size="label" color="textMuted" align="center">
        {t(`hand.statuses.${status}.text`)}
      </Text>
    </Column>
  );
}

/** Indexed by shanten; hands further from tenpai are ranked by tile count. */
const RANKING_LABEL_KEYS = ['result.titles.tenpai', 'hand.winRate'] as const;

const OptionList = observer(function OptionList() {
  const { t } = useTranslation();
  const { calculator, handEditor } = useStores();
  const [bestOption] = handEditor.options;
  if (bestOption === undefined) return null;

  const { shanten } = bestOption;
  const kind = bestOption.discardTile === null ? 'acceptance' : 'discard';
  return (
    <>
      <Row isSpread canWrap style={styles.listHeader}>
        <Text accessibilityRole="header" size="caption" weight="semibold" color="textMuted">
          {t(`hand.listTitles.${kind}.${shanten === 0 ? 'tenpai' : 'beforeTenpai'}`)}
        </Text>
        <Text size="caption" weight="semibold" color="textMuted">
          {t(RANKING_LABEL_KEYS[shanten] ?? 'hand.liveTiles')}
        </Text>
      </Row>
      <Card accessibilityRole="radiogroup">
        {handEditor.options.map((option, index) => (
          <Fragment key={option.discardTile}>
            {index > 0 && <Divider />}
            <HandOptionRow option={option} isSelected={option === handEditor.selectedOption} />
          </Fragment>
        ))}
      </Card>
      <Card isPadded style={styles.discardCard}>
        <StepperRow
          label={t('calculator.discards')}
          caption={t('calculator.discardsCaption')}
          value={calculator.fields.discardCount}
          range={INPUT_RANGES.discardCount}
          onChange={(value) => calculator.setDiscardCount(value)}
        />
      </Card>
      <Notice message={t('hand.yakuNote')} />
    </>
  );
});

const styles = StyleSheet.create({
  statusMessage: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 20, paddingVertical: 4 },
  listHeader: { paddingHorizontal: 2, rowGap: 0 },
  discardCard: { paddingVertical: 7, paddingRight: 7 },
});
