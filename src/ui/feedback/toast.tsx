import { createContext, type ReactNode, use, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { doNothing } from 'remeda';

import { type ToastContent, ToastView } from './toast-view';
import { CONTENT_COLUMN_STYLE, GAP, SCREEN_PADDING } from '../theme/theme';

type ToastActions = { showToast: (toast: ToastContent) => void; hideUndoToast: () => void };

const ToastContext = createContext<ToastActions>({ showToast: doNothing(), hideUndoToast: doNothing() });

export function useShowToast(): ToastActions['showToast'] {
  return use(ToastContext).showToast;
}

export function useHideUndoToast(): ToastActions['hideUndoToast'] {
  return use(ToastContext).hideUndoToast;
}

/** Different errors are shown together; of all other toasts, only the newest is shown. */
function isReplacedBy(shownToast: ToastContent, newToast: ToastContent): boolean {
  return (
    shownToast.message === newToast.message || (shownToast.kind !== 'error' && newToast.kind !== 'error')
  );
}

/** Shows toasts at the top, where they cover no action row and the keyboard cannot cover them. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<(ToastContent & { id: number })[]>([]);
  const lastIdRef = useRef(0);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast(content) {
        lastIdRef.current += 1;
        const newToast = { ...content, id: lastIdRef.current };
        setToasts((shownToasts) => [
          ...shownToasts.filter((toast) => !isReplacedBy(toast, content)),
          newToast,
        ]);
      },
      hideUndoToast() {
        setToasts((shownToasts) =>
          shownToasts.some(({ kind }) => kind === 'undo')
            ? shownToasts.filter(({ kind }) => kind !== 'undo')
            : shownToasts,
        );
      },
    }),
    [],
  );

  return (
    <ToastContext value={actions}>
      {children}
      <View style={[styles.overlay, { top: insets.top }]}>
        {toasts.map(({ id, ...content }) => (
          <ToastView
            key={id}
            content={content}
            onHide={() => setToasts((shownToasts) => shownToasts.filter((toast) => toast.id !== id))}
          />
        ))}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...CONTENT_COLUMN_STYLE,
    position: 'absolute',
    gap: GAP,
    paddingHorizontal: SCREEN_PADDING - 4,
    pointerEvents: 'box-none',
  },
});
