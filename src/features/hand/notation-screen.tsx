import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { entries } from 'remeda';

import { formatHand } from '@/domain/hand/format-hand';
import type { ParseError } from '@/domain/hand/parse-hand';
import { useStores } from '@/stores/stores-context';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FormScrollView } from '@/ui/form-scroll-view';
import { StackHeader } from '@/ui/header';
import { LabelWithCaption } from '@/ui/label-with-caption';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { TextField } from '@/ui/text-field';
import { useUnsavedTextGuard } from '@/ui/use-unsaved-text-guard';

import { formatParseError } from './format-parse-error';

const FORM_EXAMPLES = {
  mpsz: '234m 406p 77z',
  suitFirst: 'm234 p406 z77',
  melds: '[345p] [777z] (2222m)',
  honors: '東南西北白發中',
  print: '二三四④⑤⑥789',
  unicode: '🀇🀈🀉',
  link: 'tenhou.net/2/?q=234m…',
};

/** A screen rather than a sheet, because the keyboard would cover a sheet's text field. */
export function NotationScreen() {
  const { t } = useTranslation();
  const { handEditor } = useStores();
  const [initialText] = useState(() => formatHand(handEditor.hand));
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<ParseError | null>(null);
  const guard = useUnsavedTextGuard(text !== initialText);

  function importText(): boolean {
    const importError = handEditor.importNotation(text);
    setError(importError);
    return importError === null;
  }

  function submitText() {
    guard.submitAndLeave(importText, () => router.dismissTo('/hand'));
  }

  return (
    <Screen>
      <StackHeader title={t('notation.title')} />
      <FormScrollView
        footer={<Button label={t('notation.apply')} style={styles.button} onPress={submitText} />}
      >
        <TextField
          accessibilityLabel={t('notation.field')}
          defaultValue={initialText}
          placeholder="234m406p3456777s1z"
          hasError={error !== null}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={(typedText) => {
            setText(typedText);
            setError(null);
          }}
          onSubmitEditing={submitText}
        />
        {error !== null && <Notice tone="danger" message={formatParseError(t, error)} />}
        <Section title={t('notation.formsTitle')}>
          <Card isPadded>
            {entries(FORM_EXAMPLES).map(([form, example]) => (
              <LabelWithCaption key={form} label={example} caption={t(`notation.forms.${form}`)} />
            ))}
          </Card>
        </Section>
      </FormScrollView>
      {guard.confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
