import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type ReactNode,
  useCallback,
  useEffect,
  useReducer,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetBody, type SheetBodyProps } from './sheet-body';
import { type CloseSheet, OpenSheetCountContext, SheetContext } from './sheet-context';
import { Button, MIN_BUTTON_HEIGHT } from '../controls/button';
import { DOUBLE_TAP_INTERVAL_MS } from '../controls/double-tap-guard';
import { Column } from '../layout/stack';
import { ANIMATION_TIMING, GAP, MAX_CONTENT_WIDTH, RADII, SCREEN_PADDING } from '../theme/theme';
import { createStylesHook } from '../theme/themed-styles';

const OPEN_SNAP_INDEX = 0;

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openSheetCount, changeOpenSheetCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <OpenSheetCountContext value={changeOpenSheetCount}>
      <BottomSheetModalProvider>
        <Column isFlexible collapsable={false} aria-hidden={openSheetCount > 0}>
          {children}
        </Column>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

type SheetProps = SheetBodyProps & {
  closeAction?: 'done' | 'cancel';
  /** Replaces the text of the close button. */
  closeLabel?: string;
  /** Controls that stay above the close button while the content scrolls. */
  PinnedControls?: ComponentType;
  onDismiss: () => void;
};

/**
 * A modal bottom sheet that opens when it mounts; unmount it in `onDismiss`.
 *
 * `dismiss()` on a modal that is not presented stops it from reopening. Here each opening has its own modal,
 * and only presented content can close it.
 */
export function Sheet({
  closeAction = 'done',
  closeLabel,
  PinnedControls,
  onDismiss,
  ...bodyProps
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const onClosedRef = useRef<() => void>(undefined);
  const bottomPadding = Math.max(insets.bottom, SCREEN_PADDING);
  const [footerHeight, setFooterHeight] = useState(GAP + MIN_BUTTON_HEIGHT + bottomPadding);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  const closeSheet = useCallback<CloseSheet>((onClosed) => {
    onClosedRef.current = onClosed;
    modalRef.current?.dismiss();
  }, []);

  const renderFooter = useCallback(
    (props: BottomSheetFooterProps) => (
      <BottomSheetFooter {...props}>
        <SheetContext value={closeSheet}>
          <View
            style={[styles.footer, { paddingBottom: bottomPadding }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {PinnedControls && <PinnedControls />}
            <Button
              label={closeLabel ?? t(`common.${closeAction}`)}
              tone={closeAction === 'done' ? 'primary' : 'neutral'}
              onPress={() => closeSheet()}
            />
          </View>
        </SheetContext>
      </BottomSheetFooter>
    ),
    [PinnedControls, closeAction, closeLabel, closeSheet, bottomPadding, styles.footer, t],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the sheet is one accessibility element with an English label, which hides its children.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_TIMING}
      topInset={insets.top + GAP}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      footerComponent={renderFooter}
      onDismiss={() => {
        onDismiss();
        onClosedRef.current?.();
        onClosedRef.current = undefined;
      }}
    >
      <BottomSheetScrollView>
        <SheetContext value={closeSheet}>
          <SheetBody {...bodyProps} />
        </SheetContext>
        <View style={{ height: footerHeight }} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** The second tap of a double tap that opens the sheet hits the backdrop, and must not close it. */
function Backdrop(props: BottomSheetBackdropProps) {
  const [canClose, setCanClose] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setCanClose(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <BottomSheetBackdrop
      {...props}
      pressBehavior={canClose ? 'close' : OPEN_SNAP_INDEX}
      appearsOnIndex={OPEN_SNAP_INDEX}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

/** The library's background and handle are accessibility elements with English labels. */
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook((colors) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.resultCard,
    borderTopRightRadius: RADII.resultCard,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginVertical: GAP,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  footer: {
    gap: GAP,
    paddingTop: GAP,
    paddingHorizontal: SCREEN_PADDING,
    backgroundColor: colors.background,
  },
}));
