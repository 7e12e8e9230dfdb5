import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatParseError } from '@/components/format-parse-error';
import { formatSituationFields, formatSituationHand } from '@/domain/notation/format-situation';
import { importNotation } from '@/domain/notation/import-notation';
import type { ParseError } from '@/domain/notation/parse-error';
import { parseSituation } from '@/domain/notation/parse-situation';
import { clearOtherTiles, hasOtherTiles, replaceHand } from '@/domain/situation/commands/hand-edits';
import { EMPTY_HAND } from '@/domain/tiles/hand';
import { useStores } from '@/stores/stores-context';
import { Button } from '@/ui/controls/button';
import { SwitchRow } from '@/ui/controls/switch-row';
import { TextField } from '@/ui/controls/text-field';
import { Notice } from '@/ui/feedback/notice';
import { Card } from '@/ui/layout/card';
import { FormScrollView } from '@/ui/layout/form-scroll-view';
import { StackHeader } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';
import { useUnsavedTextGuard } from '@/ui/sheet/use-unsaved-text-guard';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';

import { HandPreview, type HandPreviewProps } from './hand-preview';
import { NotationGuide } from './notation-guide';

const EMPTY_PREVIEW: HandPreviewProps = { hand: EMPTY_HAND, scope: null };

/** Text is unreadable between a digit and its suit, so `previousPreview` stays until it is readable again. */
function createPreview(text: string, previousPreview: HandPreviewProps): HandPreviewProps {
  const result = parseSituation(text);
  if (result.ok) return { hand: result.situation.hand, scope: result.hasFields ? 'table' : 'hand' };
  return result.error.code === 'empty' ? EMPTY_PREVIEW : previousPreview;
}

/** A screen rather than a sheet, because the keyboard would cover a sheet's text field. */
export function NotationScreen() {
  const { t } = useTranslation();
  const { draft } = useStores();
  const [situation] = useState(draft.situation);
  const initialText = formatSituationHand(situation);
  const [text, setText] = useState(initialText);
  const [fieldKey, setFieldKey] = useState(0);
  const [preview, setPreview] = useState(() => createPreview(initialText, EMPTY_PREVIEW));
  const [clearsOtherTiles, setClearsOtherTiles] = useState(false);
  const [error, setError] = useState<ParseError | null>(null);
  const guard = useUnsavedTextGuard(text !== initialText);
  const isTable = preview.scope === 'table';
  const baseSituation = clearsOtherTiles ? clearOtherTiles(situation) : situation;

  function changeText(newText: string) {
    setText(newText);
    setPreview(createPreview(newText, preview));
    setError(null);
  }

  /** Shows the error and returns `null` if the text cannot be applied. */
  function importText() {
    // Parsing an unchanged hand would add implied melds to an incomplete one, and drop its pending step.
    if (text === initialText && text !== '') return { situation: baseSituation, scope: 'hand' };
    const result = importNotation(baseSituation, text);
    setError(result.ok ? null : result.error);
    return result.ok ? result : null;
  }

  function appendTableFields() {
    const table = text.trim() === '' ? replaceHand(baseSituation, EMPTY_HAND) : importText()?.situation;
    if (table === undefined) return;
    changeText(`${text.trim()}\n${formatSituationFields(table)}`);
    setFieldKey(fieldKey + 1);
  }

  function applyText(): boolean {
    const result = importText();
    if (result === null) return false;
    if (result.scope === 'table') draft.replaceSituation(result.situation, 'paste');
    else draft.applyCommand(() => result.situation);
    return true;
  }

  const footer = (
    <>
      {!isTable && (
        <Button
          label={t('notation.addTable')}
          tone="secondary"
          style={styles.button}
          onPress={appendTableFields}
        />
      )}
      <Button
        label={t(isTable ? 'notation.applyTable' : 'notation.apply')}
        style={styles.button}
        onPress={() => guard.submitAndLeave(applyText, () => router.dismissTo('/hand'))}
      />
    </>
  );

  return (
    <Screen>
      <StackHeader title={t('notation.title')} />
      <FormScrollView footer={footer}>
        <TextField
          key={fieldKey}
          accessibilityLabel={t('notation.field')}
          defaultValue={text}
          placeholder="234m406p3456777s1z"
          hasError={error !== null}
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          style={isTable ? styles.tableField : styles.handField}
          onChangeText={changeText}
        />
        {error === null ? (
          <HandPreview {...preview} />
        ) : (
          <Notice tone="danger" message={formatParseError(t, error)} />
        )}
        {!isTable && hasOtherTiles(situation) && (
          <Card style={styles.switchCard}>
            <SwitchRow
              label={t('notation.clearOthers')}
              caption={t('notation.clearOthersCaption')}
              isOn={clearsOtherTiles}
              onChange={(isOn) => {
                setClearsOtherTiles(isOn);
                setError(null);
              }}
            />
          </Card>
        )}
        <NotationGuide />
      </FormScrollView>
      {guard.confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  handField: { minHeight: 68 },
  tableField: { minHeight: 170 },
  switchCard: { paddingHorizontal: SCREEN_PADDING, paddingVertical: GAP },
});
