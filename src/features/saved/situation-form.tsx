import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  findNameError,
  findNoteError,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type SituationText,
} from '@/domain/situation/saved-situation';
import { countCodePoints } from '@/domain/text-length';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { Notice } from '@/ui/feedback/notice';
import { FormScrollView } from '@/ui/layout/form-scroll-view';
import { StackHeader } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';
import { Column, Row } from '@/ui/layout/stack';
import { useUnsavedTextGuard } from '@/ui/sheet/use-unsaved-text-guard';
import { GAP } from '@/ui/theme/theme';

/** `submit` returns whether the text was stored. */
type FormAction = { label: string; isDisabled?: boolean; submit: (text: SituationText) => boolean };

type SituationFormProps = {
  title: string;
  initialText: SituationText;
  /** The last action is the primary one. */
  actions: FormAction[];
  /** Shown above the fields. */
  children: ReactNode;
};

/** The name and note of a situation. A successful action leads to the Saved list. */
export function SituationForm({ title, initialText, actions, children }: SituationFormProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialText.name);
  const [note, setNote] = useState(initialText.note);
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const guard = useUnsavedTextGuard(name !== initialText.name || note !== initialText.note);

  const nameError = findNameError(name);
  const noteError = findNoteError(note);
  // Clearing the prefilled name to type another is not an error yet.
  const shownNameError = nameError === 'empty' && !hasTriedToSubmit ? null : nameError;

  function runAction({ submit }: FormAction) {
    setHasTriedToSubmit(true);
    if (nameError !== null || noteError !== null) return;
    guard.submitAndLeave(
      () => submit({ name, note }),
      () => router.dismissTo('/saved'),
    );
  }

  const buttons = actions.map((action) => (
    <Button
      key={action.label}
      label={action.label}
      tone={action === actions.at(-1) ? 'primary' : 'secondary'}
      isDisabled={action.isDisabled}
      style={styles.button}
      onPress={() => runAction(action)}
    />
  ));

  return (
    <Screen>
      <StackHeader title={title} />
      <FormScrollView footer={buttons}>
        {children}
        <Field label={t('saveForm.name')} text={name} maxLength={MAX_NAME_LENGTH} error={shownNameError}>
          <TextField
            accessibilityLabel={t('saveForm.name')}
            defaultValue={initialText.name}
            hasError={shownNameError !== null}
            clearButtonMode="while-editing"
            returnKeyType="done"
            onChangeText={setName}
          />
        </Field>
        <Field label={t('saveForm.note')} text={note} maxLength={MAX_NOTE_LENGTH} error={noteError}>
          <TextField
            accessibilityLabel={t('saveForm.note')}
            defaultValue={initialText.note}
            placeholder={t('saveForm.notePlaceholder')}
            hasError={noteError !== null}
            multiline
            onChangeText={setNote}
          />
        </Field>
      </FormScrollView>
      {guard.confirmationSheet}
    </Screen>
  );
}

type FieldProps = {
  label: string;
  text: string;
  maxLength: number;
  error: 'empty' | 'tooLong' | null;
  children: ReactNode;
};

function Field({ label, text, maxLength, error, children }: FieldProps) {
  const { t } = useTranslation();
  return (
    <Column gap={6} style={styles.field}>
      <Row justify="space-between" style={styles.fieldHeader}>
        <Text size="label" weight="bold">
          {label}
        </Text>
        <Text size="caption" color={error === 'tooLong' ? 'danger' : 'textMuted'} style={styles.counter}>
          {`${countCodePoints(text)} / ${maxLength}`}
        </Text>
      </Row>
      {children}
      {error === 'empty' && <Notice tone="danger" message={t('saveForm.emptyName')} />}
      {error === 'tooLong' && <Notice tone="danger" message={t('saveForm.tooLong', { maxLength })} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
  field: { marginTop: GAP },
  fieldHeader: { paddingHorizontal: 2 },
  counter: { flexShrink: 0 },
});
