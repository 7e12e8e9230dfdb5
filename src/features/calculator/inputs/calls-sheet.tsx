import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import {
  CALL_KINDS,
  type CallEvent,
  type CallKind,
  countCalls,
  isReplacementDrawn,
  MAX_CALL_COUNT,
  MAX_KAN_COUNT,
} from '@/domain/situation/calls';
import { addCall, findAddCallLimit, removeCall } from '@/domain/situation/commands/calculator';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { LabelWithCaption } from '@/ui/content/label-with-caption';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/icon-button';
import { Pressable } from '@/ui/controls/pressable';
import { Notice } from '@/ui/feedback/notice';
import { Divider } from '@/ui/layout/card';
import { Grid } from '@/ui/layout/grid';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { Sheet } from '@/ui/sheet/sheet';
import { ANIMATION_TIMING, GAP, RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

const CALL_ICONS = { skippedTurn: SkipForward, extraTurn: Repeat, ownKan: LayoutGrid, opponentKan: Users };

export const CallsSheet = observer(function CallsSheet({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { calculator, draft } = useStores();
  const { canPinPanels } = useWindowLayout();
  const { calls } = draft.fields;
  const hasMeldKans =
    calculator.callSummary.kanCount > countCalls(calls, 'ownKan') + countCalls(calls, 'opponentKan');

  return (
    <Sheet
      title={t('calls.title')}
      titleAccessory={<Text weight="semibold">{t('counts.drawsLeft', { count: calculator.drawCount })}</Text>}
      PinnedControls={canPinPanels ? CallButtons : undefined}
      onDismiss={onDismiss}
    >
      <Text size="label" color="textMuted" style={styles.inset}>
        {t('calls.help')}
      </Text>
      {hasMeldKans && <Notice message={t('calls.meldKans')} />}
      <View style={styles.inset}>
        {calls.map((call) => (
          <CallRow key={call.id} call={call} />
        ))}
      </View>
      {!canPinPanels && <CallButtons />}
    </Sheet>
  );
});

const CallButtons = observer(function CallButtons() {
  const { t } = useTranslation();
  const { draft, createId } = useStores();
  const { isStacked } = useWindowLayout();
  // A kan is subject to both limits.
  const reachedLimit = findAddCallLimit(draft.situation, 'ownKan');
  return (
    <>
      {reachedLimit === 'callCount' && (
        <Notice tone="warning" message={t('calls.callLimit', { max: MAX_CALL_COUNT })} />
      )}
      {reachedLimit === 'kanCount' && (
        <Notice tone="warning" message={t('calls.kanLimit', { max: MAX_KAN_COUNT })} />
      )}
      <Grid
        items={CALL_KINDS}
        columnCount={isStacked ? 1 : 2}
        renderItem={(kind) => (
          <CallButton
            kind={kind}
            isDisabled={findAddCallLimit(draft.situation, kind) !== null}
            onPress={() =>
              draft.applyCommand(addCall, { id: createId(), kind, createdAt: new Date().toISOString() })
            }
          />
        )}
      />
    </>
  );
});

const CallRow = observer(function CallRow({ call }: { call: CallEvent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { draft } = useStores();
  const label = t(`calls.kinds.${call.kind}`);
  const effect = isReplacementDrawn(call, draft.fields.discardCount)
    ? t('calls.replacementDrawn')
    : t(`calls.effects.${call.kind}`);
  return (
    <Animated.View entering={FadeIn.duration(ANIMATION_TIMING.duration)}>
      <Divider />
      <Row justify="space-between" style={styles.callRow}>
        <LabelWithCaption label={label} caption={effect} />
        <IconButton
          icon={Undo2}
          label={t('common.undo')}
          accessibilityLabel={`${t('common.undo')}: ${label}`}
          labelPosition="beside"
          color="primary"
          isRepeatable={false}
          onPress={() => draft.applyCommand(removeCall, call.id)}
        />
      </Row>
    </Animated.View>
  );
});

function CallButton({ kind, ...props }: { kind: CallKind; isDisabled: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`calls.kinds.${kind}`);
  const effect = t(`calls.effects.${kind}`);
  return (
    <Pressable accessibilityLabel={label} accessibilityHint={effect} style={styles.button} {...props}>
      <Row justify="space-between">
        <Icon icon={CALL_ICONS[kind]} size={22} color="primary" />
        <Tag label={effect} tone="secondary" />
      </Row>
      <Text weight="semibold">{label}</Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  inset: { paddingHorizontal: 2 },
  callRow: { paddingVertical: 5 },
  button: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: GAP,
    padding: 12,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
