import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { formatPlanValue } from '@/components/plans/format-plan';
import { linkHand } from '@/domain/situation/commands/hand-edits';
import {
  findCallRestriction,
  type LegalCall,
  listLegalCalls,
  listOwnKans,
  type OwnKan,
} from '@/domain/situation/legal-calls';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Card, Divider } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Sheet } from '@/ui/sheet/sheet';
import { useCloseSheet } from '@/ui/sheet/sheet-context';

import { CallList } from './call-list';
import { MeldRow } from './meld-row';

/** `onSelectCall` and `onSelectKan` run after the sheet has closed. */
type CallListSheetProps = {
  onSelectCall: (call: LegalCall) => void;
  onSelectKan: (kan: OwnKan) => void;
  onDismiss: () => void;
};

/** The calls of a 13-tile hand, the kans of a 14-tile hand, or the reason why there are none. */
export const CallListSheet = observer(function CallListSheet({
  onSelectCall,
  onSelectKan,
  onDismiss,
}: CallListSheetProps) {
  const { t } = useTranslation();
  const situation = linkHand(useStores().draft.situation);
  const kans = listOwnKans(situation);
  const calls = listLegalCalls(situation);

  if (kans.length > 0) {
    return (
      <Sheet title={t('callOrPass.kanTitle')} closeAction="cancel" onDismiss={onDismiss}>
        <KanList kans={kans} onSelect={onSelectKan} />
      </Sheet>
    );
  }
  if (calls.length === 0) {
    const cause = findCallRestriction(situation) ?? 'noMeld';
    return (
      <Sheet title={t('callOrPass.title')} onDismiss={onDismiss}>
        <EmptyState
          tiles={['1m', '5p', '9s']}
          title={t('callOrPass.noCall')}
          message={t(`callOrPass.causes.${cause}`)}
        >
          {null}
        </EmptyState>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('callOrPass.title')}
      titleAccessory={<PassValue />}
      closeLabel={t('callOrPass.pass')}
      PinnedControls={CallPrompt}
      onDismiss={onDismiss}
    >
      <CallList situation={situation} calls={calls} onSelect={onSelectCall} />
    </Sheet>
  );
});

const PassValue = observer(function PassValue() {
  const { t } = useTranslation();
  const passPlan = useStores().results.handAdvice?.plans[0];
  return (
    <Text size="label" color="textMuted">
      {t('callOrPass.passValue', { value: passPlan ? formatPlanValue(t, passPlan) : '…' })}
    </Text>
  );
});

function CallPrompt() {
  const { t } = useTranslation();
  return (
    <Text size="label" color="textMuted" align="center">
      {t('callOrPass.prompt')}
    </Text>
  );
}

function KanList({ kans, onSelect }: { kans: OwnKan[]; onSelect: (kan: OwnKan) => void }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <Section title={t('callOrPass.sections.kan')}>
      <Card>
        {kans.map((kan, index) => (
          <Fragment key={kan.tiles.join('')}>
            {index > 0 && <Divider />}
            <MeldRow
              tiles={kan.tiles}
              title={t(`callOrPass.kinds.${kan.kind}`)}
              onPress={() => closeSheet(() => onSelect(kan))}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
