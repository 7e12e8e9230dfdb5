import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { entries } from 'remeda';

import type { ParseError } from '@/domain/notation/parse-hand';
import { formatHand } from '@/domain/tiles/format-hand';
import { useStores } from '@/stores/stores-context';
import { LabelWithCaption } from '@/ui/content/label-with-caption';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { Notice } from '@/ui/feedback/notice';
import { Card } from '@/ui/layout/card';
import { FormScrollView } from '@/ui/layout/form-scroll-view';
import { StackHeader } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { useUnsavedTextGuard } from '@/ui/sheet/use-unsaved-text-guard';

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
