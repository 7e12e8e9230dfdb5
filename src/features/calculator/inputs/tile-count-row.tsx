import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Link2 from 'lucide-react-native/icons/link-2';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { linkHand } from '@/domain/situation/commands/hand-edits';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { StepperRow } from '@/ui/controls/stepper';
import { Row } from '@/ui/layout/stack';

import { RejectionMessage, useRejection } from './rejection-message';

const LINK_LABEL_KEYS = {
  noHand: 'calculator.enterHand',
  linked: 'calculator.fromHand',
  unlinked: 'calculator.linkHand',
} as const;

export const TileCountRow = observer(function TileCountRow() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  const [rejectionMessage, setRejectionMessage] = useRejection();
  const { mode, resultKind, tileCount } = calculator;
  const label = t(`calculator.tileCounts.${resultKind === 'shanten' ? 'iishanten' : mode}`);

  function changeCount(count: number) {
    if (calculator.changeTileCount(count)) return;
    setRejectionMessage(t('calculator.tileCountRejected', { unseenTileCount: calculator.unseenTileCount }));
  }

  return (
    <StepperRow
      label={label}
      value={tileCount}
      range={calculator.tileCountRange}
      getGridRange={() => calculator.validTileCountRange}
      onChange={changeCount}
    >
      {rejectionMessage === null ? (
        <HandLinkButton label={label} />
      ) : (
        <RejectionMessage label={label} message={rejectionMessage} />
      )}
    </StepperRow>
  );
});

const HandLinkButton = observer(function HandLinkButton({ label }: { label: string }) {
  const { t } = useTranslation();
  const { calculator, draft } = useStores();
  const isUnlinked = calculator.handLink === 'unlinked';
  const linkLabel = t(LINK_LABEL_KEYS[calculator.handLink]);
  return (
    <Pressable
      accessibilityLabel={linkLabel}
      isRepeatable={false}
      style={styles.button}
      onPress={() => (isUnlinked ? draft.applyCommand(linkHand) : router.navigate('/hand'))}
    >
      <Text weight="semibold">{label}</Text>
      <Row gap={isUnlinked ? 4 : 0}>
        <Text size="label" weight="bold" color="primary">
          {linkLabel}
        </Text>
        <Icon icon={isUnlinked ? Link2 : ChevronRight} size={15} color="primary" />
      </Row>
    </Pressable>
  );
});

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
