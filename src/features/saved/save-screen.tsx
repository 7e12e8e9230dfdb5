import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_SITUATION_COUNT,
  type SavedSituation,
  type SituationText,
} from '@/domain/situation/saved-situation';
import { useLanguage } from '@/i18n/create-i18n';
import { formatDate, formatInteger } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Notice } from '@/ui/feedback/notice';
import { useShowToast } from '@/ui/feedback/toast';

import { hasSuggestedName, suggestName } from './describe-situation';
import { SituationForm } from './situation-form';
import { SituationPreview } from './situation-preview';

export const SaveScreen = observer(function SaveScreen() {
  return useStores().savedSituations.status === 'pending' ? null : <SaveForm />;
});

const SaveForm = observer(function SaveForm() {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useShowToast();
  const { draft, savedSituations } = useStores();
  // Saving changes the link, and the form must not change while it closes.
  const [linkedSituation] = useState(() => savedSituations.findSituation(draft.savedSituationId));
  const [initialText] = useState(() => ({
    name:
      linkedSituation && !hasSuggestedName(linkedSituation)
        ? linkedSituation.name
        : suggestName(t, draft.situation),
    note: linkedSituation?.note ?? '',
  }));

  function addSituation(text: SituationText): boolean {
    const id = savedSituations.addSituation(text, draft);
    if (id === null) return false;
    draft.linkSavedSituation(id);
    showToast({ kind: 'success', message: t('saveForm.added') });
    return true;
  }

  function updateSituation(savedSituation: SavedSituation, text: SituationText): boolean {
    const revertUpdate = savedSituations.updateSituation(savedSituation, text, draft);
    if (revertUpdate === null) return false;
    showToast({ kind: 'undo', message: t('saveForm.updated'), onUndo: revertUpdate });
    return true;
  }

  const addAction = {
    label: t(linkedSituation ? 'saveForm.saveAsNew' : 'common.save'),
    isDisabled: savedSituations.isFull,
    submit: addSituation,
  };
  const updateAction = linkedSituation && {
    label: t('saveForm.update'),
    submit: (text: SituationText) => updateSituation(linkedSituation, text),
  };

  return (
    <SituationForm
      title={t('saveForm.title')}
      initialText={initialText}
      actions={updateAction ? [addAction, updateAction] : [addAction]}
    >
      <SituationPreview situation={draft.situation} turnCount={draft.playedTurns.length} />
      {linkedSituation && (
        <Notice
          message={t('saveForm.updateTarget', {
            name: linkedSituation.name,
            date: formatDate(linkedSituation.updatedAt, language),
          })}
        />
      )}
      {savedSituations.isFull && (
        <Notice tone="danger" message={t('saveForm.listFull', { max: formatInteger(MAX_SITUATION_COUNT) })} />
      )}
    </SituationForm>
  );
});
