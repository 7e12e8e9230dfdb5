import { Redirect, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/stores/stores-context';

import { SituationForm } from './situation-form';
import { SituationPreview } from './situation-preview';

export const EditScreen = observer(function EditScreen() {
  const { t } = useTranslation();
  const { savedSituations } = useStores();
  const { id } = useLocalSearchParams<{ id: string }>();
  if (savedSituations.status === 'pending') return null;

  const savedSituation = savedSituations.findSituation(id);
  if (savedSituation === undefined) return <Redirect href="/saved" />;
  return (
    <SituationForm
      title={t('saved.edit')}
      initialText={savedSituation}
      actions={[
        { label: t('common.save'), submit: (text) => savedSituations.updateText(savedSituation, text) },
      ]}
    >
      <SituationPreview
        situation={savedSituation.situation}
        turnCount={savedSituation.history?.turnCount ?? 0}
      />
    </SituationForm>
  );
});
