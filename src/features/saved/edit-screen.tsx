import { Redirect, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/stores/stores-context';

import { InputsPreview } from './inputs-preview';
import { SituationForm } from './situation-form';

export const EditScreen = observer(function EditScreen() {
  const { t } = useTranslation();
  const { savedSituations } = useStores();
  const { id } = useLocalSearchParams<{ id: string }>();
  if (!savedSituations.isLoaded) return null;

  const situation = savedSituations.findSituation(id);
  if (situation === undefined) return <Redirect href="/saved" />;
  return (
    <SituationForm
      title={t('saved.edit')}
      initialText={situation}
      actions={[
        { label: t('common.save'), submit: (text) => savedSituations.updateSituation(situation, text) },
      ]}
    >
      <InputsPreview inputs={situation.inputs} />
    </SituationForm>
  );
});
