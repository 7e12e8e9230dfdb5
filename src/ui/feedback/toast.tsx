import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, type ReactNode, use, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { doNothing } from 'remeda';

import { useAnnouncement } from './announcements';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { Column } from '../layout/stack';
import { ANIMATION_TIMING, CONTENT_COLUMN_STYLE, GAP, RADII, SCREEN_PADDING } from '../theme/theme';
import { createStylesHook } from '../theme/themed-styles';

const DURATIONS_MS = { success: 2500, error: 6000, undo: 8000 };

type ToastContent = { message: string; kind: keyof typeof DURATIONS_MS };

type ToastProps = ToastContent & {
  onTimeout: () => void;
  /** Buttons after the message. */
  children?: ReactNode;
};

export function Toast({ message, kind, onTimeout, children }: ToastProps) {
  const styles = useStyles();
  useAnnouncement(message);

  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), DURATIONS_MS[kind]);
    return () => clearTimeout(timeoutId);
  }, [kind]);

  return (
    <Animated.View entering={FadeIn.duration(ANIMATION_TIMING.duration)} style={styles.toast}>
      <Icon icon={kind === 'error' ? TriangleAlert : CircleCheck} color="inverseText" />
      <Text accessibilityRole="alert" weight="semibold" color="inverseText" style={styles.message}>
        {message}
      </Text>
      {children}
    </Animated.View>
  );
}

const ToastContext = createContext<(toast: ToastContent) => void>(doNothing());

export function useShowToast(): (toast: ToastContent) => void {
  return use(ToastContext);
}

/** Shows toasts at the top, where neither the keyboard nor a thumb covers them. Touches pass through. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<ToastContent[]>([]);

  const showToast = useCallback((toast: ToastContent) => {
    setToasts((shownToasts) => [...omitToast(shownToasts, toast), toast]);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.overlay, { top: insets.top + 4 }]}>
        <Column style={styles.column}>
          {toasts.map((toast) => (
            <Toast
              key={toast.message}
              {...toast}
              onTimeout={() => setToasts((shownToasts) => omitToast(shownToasts, toast))}
            />
          ))}
        </Column>
      </View>
    </ToastContext>
  );
}

function omitToast(toasts: ToastContent[], { message }: ToastContent): ToastContent[] {
  return toasts.filter((toast) => toast.message !== message);
}

const useStyles = createStylesHook((colors) => ({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  column: { ...CONTENT_COLUMN_STYLE, paddingHorizontal: SCREEN_PADDING },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP,
    paddingLeft: SCREEN_PADDING,
    paddingRight: GAP,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.25)',
  },
  message: { flexGrow: 1, flexShrink: 0, flexBasis: 100, paddingVertical: 4 },
}));
