import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DoraIndicatorPicker } from '@/components/dora-indicators';
import type { OpponentPosition } from '@/domain/rules/seats';
import { addDoraIndicator, removeDoraIndicator } from '@/domain/situation/commands/round';
import { declareKan, makeCall } from '@/domain/situation/commands/turns';
import { type Call, findUnseenRedFive, type LegalCall, type OwnKan } from '@/domain/situation/legal-calls';
import type { Tile } from '@/domain/tiles/tile';
import { useStores } from '@/stores/stores-context';
import { Sheet } from '@/ui/sheet/sheet';

import { CallListSheet } from './call-list-sheet';
import { CallOptions } from './call-options';
import { formatCallTitle } from './format-call';

/** Each step is a sheet, which opens once the previous one has closed. */
type Step =
  { kind: 'list' } | { kind: 'options'; call: LegalCall; redFive: Tile | undefined } | { kind: 'indicator' };

type CallOrPassSheetProps = { isOpen: boolean; onClose: () => void };

/** Lists the legal calls and kans, and plays the selected one. `onClose` runs after the last step. */
export function CallOrPassSheet({ isOpen, onClose }: CallOrPassSheetProps) {
  return isOpen ? <CallSteps onClose={onClose} /> : null;
}

function CallSteps({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { draft, settings } = useStores();
  const [step, setStep] = useState<Step | null>({ kind: 'list' });

  // A sheet reports its dismissal and then its selection in one batch, so `step` is null only at the end.
  useEffect(() => {
    if (step === null) onClose();
  }, [step, onClose]);

  function playCall(call: Call, position: OpponentPosition) {
    const isApplied = draft.applyCommand(makeCall, call, position);
    if (isApplied && call.kind === 'openKan') setStep({ kind: 'indicator' });
  }

  function playKan(kan: OwnKan) {
    if (draft.applyCommand(declareKan, kan)) setStep({ kind: 'indicator' });
  }

  function selectCall(call: LegalCall) {
    const redFive = settings.modelSettings.gameRules.hasRedFives
      ? findUnseenRedFive(draft.situation, call)
      : undefined;
    if (call.kind === 'chi' && redFive === undefined) playCall(call, 'left');
    else setStep({ kind: 'options', call, redFive });
  }

  return (
    <>
      {step?.kind === 'list' && (
        <CallListSheet onSelectCall={selectCall} onSelectKan={playKan} onDismiss={() => setStep(null)} />
      )}
      {step?.kind === 'options' && (
        <Sheet title={formatCallTitle(t, step.call)} closeAction="cancel" onDismiss={() => setStep(null)}>
          <CallOptions call={step.call} redFive={step.redFive} onConfirm={playCall} />
        </Sheet>
      )}
      {step?.kind === 'indicator' && <NewIndicatorSheet onDismiss={() => setStep(null)} />}
    </>
  );
}

const NewIndicatorSheet = observer(function NewIndicatorSheet({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  const { draft } = useStores();
  return (
    <Sheet
      title={t('callOrPass.newIndicator')}
      closeAction="cancel"
      closeLabel={t('callOrPass.skip')}
      onDismiss={onDismiss}
    >
      <DoraIndicatorPicker
        situation={draft.situation}
        onAdd={(tile) => draft.applyCommand(addDoraIndicator, tile)}
        onRemove={(index) => draft.applyCommand(removeDoraIndicator, index)}
      />
    </Sheet>
  );
});
