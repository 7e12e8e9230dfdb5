import Eraser from 'lucide-react-native/icons/eraser';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TablePosition } from '@/domain/rules/seats';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/icon-button';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { Sheet } from '@/ui/sheet/sheet';
import { TEXT_SIZES } from '@/ui/theme/theme';

import { formatScoreError } from './format-scores';
import { ScoreCells } from './score-cells';
import { ScoreForm } from './score-form';
import { ScoreKeypad } from './score-keypad';

type ScoreSheetProps = { initialPosition: TablePosition; onDismiss: () => void };

/** Edits the four scores. Closing the sheet in any way applies them as one undo step. */
export function ScoreSheet({ initialPosition, onDismiss }: ScoreSheetProps) {
  const { t } = useTranslation();
  const stores = useStores();
  const [form] = useState(() => new ScoreForm(stores, initialPosition));
  return (
    <Sheet
      title={t('round.scores.title')}
      titleAccessory={<ClearButton form={form} />}
      onDismiss={() => {
        form.submitScores();
        onDismiss();
      }}
    >
      <ScoreFields form={form} />
    </Sheet>
  );
}

const ClearButton = observer(function ClearButton({ form }: { form: ScoreForm }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Eraser}
      label={t('round.scores.clear')}
      labelPosition="beside"
      color="primary"
      isDisabled={form.isEmpty}
      onPress={() => form.dispatchAction({ type: 'clear' })}
    />
  );
});

const ScoreFields = observer(function ScoreFields({ form }: { form: ScoreForm }) {
  const { t } = useTranslation();
  const { seat } = useStores().draft.fields;
  const { textScale } = useWindowLayout();
  const { entry, resolvedScores } = form;
  const errorMessage = form.isOutdated ? null : formatScoreError(t, resolvedScores);
  // The message keeps the height of its longest text, so that the keys do not move while typing.
  const messageHeight = Math.ceil(2 * textScale) * TEXT_SIZES.caption.lineHeight * textScale;
  return (
    <>
      <ScoreCells
        seat={seat}
        enteredScores={entry.scores}
        resolvedScores={resolvedScores}
        selectedPosition={entry.position}
        onPress={(position) => form.dispatchAction({ type: 'select', position })}
      />
      <Text
        size="caption"
        weight="semibold"
        color={errorMessage === null ? 'textMuted' : 'danger'}
        style={[styles.message, { minHeight: messageHeight }]}
      >
        {errorMessage ?? t('round.scores.prompt')}
      </Text>
      <ScoreKeypad isNegative={entry.isNegative} onAction={form.dispatchAction} />
    </>
  );
});

const styles = StyleSheet.create({ message: { paddingHorizontal: 2 } });
