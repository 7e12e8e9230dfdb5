import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAnnouncement } from './announcements';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { IconButton } from '../controls/icon-button';
import { Row } from '../layout/stack';
import { ANIMATION_TIMING, GAP, RADII, SCREEN_PADDING } from '../theme/theme';
import { createStylesHook } from '../theme/themed-styles';

export type ToastContent =
  { kind: 'success' | 'error'; message: string } | { kind: 'undo'; message: string; onUndo: () => void };

const DURATIONS_MS: Record<ToastContent['kind'], number> = { success: 2500, error: 6000, undo: 8000 };

export function ToastView({ content, onHide }: { content: ToastContent; onHide: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, message } = content;
  useAnnouncement(message);

  const handleTimeout = useEffectEvent(onHide);
  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), DURATIONS_MS[kind]);
    return () => clearTimeout(timeoutId);
  }, [kind]);

  return (
    <Animated.View
      testID="toast"
      entering={FadeIn.duration(ANIMATION_TIMING.duration)}
      style={[styles.toast, kind === 'undo' ? styles.undoToast : styles.messageToast]}
    >
      {kind !== 'undo' && <Icon icon={kind === 'error' ? TriangleAlert : CircleCheck} color="inverseText" />}
      <Text accessibilityRole="alert" weight="semibold" color="inverseText" style={styles.message}>
        {message}
      </Text>
      {content.kind === 'undo' && (
        <Row gap={2}>
          <IconButton
            icon={Undo2}
            label={t('common.undo')}
            labelPosition="beside"
            color="inversePrimary"
            isRepeatable={false}
            onPress={() => {
              onHide();
              content.onUndo();
            }}
          />
          <IconButton icon={X} label={t('common.dismiss')} color="inverseText" onPress={onHide} />
        </Row>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: GAP,
    paddingLeft: SCREEN_PADDING,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.25)',
  },
  // Only as wide as its content, so that the large number at the top left of a result card stays visible.
  undoToast: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingRight: 2,
  },
  messageToast: { paddingRight: SCREEN_PADDING, pointerEvents: 'none' },
  message: { paddingVertical: 6 },
}));
