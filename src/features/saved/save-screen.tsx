import { Redirect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { MAX_SITUATION_COUNT, type SituationText } from '@/domain/situation/saved-situation';
import { formatInteger } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Notice } from '@/ui/feedback/notice';

import { InputsPreview } from './inputs-preview';
import { SituationForm } from './situation-form';

export const SaveScreen = observer(function SaveScreen() {
  const { t } = useTranslation();
  const { calculator, results, savedSituations } = useStores();
  if (results.hasConflict) return <Redirect href="/" />;
  if (!savedSituations.isLoaded) return null;

  const { inputs, tileCount } = calculator;
  const loadedSituation = savedSituations.findSituation(calculator.loadedSituationId);
  const suggestedName = [
    t(`modes.${inputs.mode}`),
    t('counts.discards', { count: inputs.discardCount }),
    t('counts.tiles', { count: tileCount }),
  ].join(' · ');

  function addSituation(text: SituationText): boolean {
    const id = savedSituations.addSituation(text, inputs);
    // After "Save as new", a later Update must not overwrite the original.
    if (id !== null && loadedSituation) calculator.attachSituation(id);
    return id !== null;
  }

  const addAction = {
    label: t(loadedSituation ? 'saveForm.saveAsNew' : 'common.save'),
    isDisabled: savedSituations.isFull,
    submit: addSituation,
  };
  const updateAction = loadedSituation && {
    label: t('saveForm.update'),
    submit: (text: SituationText) => savedSituations.updateSituation(loadedSituation, { ...text, inputs }),
  };

  return (
    <SituationForm
      title={t('saveForm.title')}
      initialText={loadedSituation ?? { name: suggestedName, note: '' }}
      actions={updateAction ? [addAction, updateAction] : [addAction]}
    >
      <InputsPreview inputs={inputs} />
      {savedSituations.isFull && (
        <Notice tone="danger" message={t('saveForm.listFull', { max: formatInteger(MAX_SITUATION_COUNT) })} />
      )}
    </SituationForm>
  );
});
