import { type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCROLL_CONTENT_STYLE } from './screen';
import { Row } from './stack';
import { GAP, SCREEN_PADDING } from '../theme/theme';
import { createStylesHook } from '../theme/themed-styles';

/** Points between the focused field and the keyboard, for the field's error message. */
const ERROR_MESSAGE_HEIGHT = 56;

type FormScrollViewProps = {
  /** Buttons that stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The scrolling part of a screen with text fields. Edge-to-edge Android does not resize for the keyboard. */
export function FormScrollView({ footer, children }: FormScrollViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ERROR_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCROLL_CONTENT_STYLE}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer !== undefined && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Row
            canWrap
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </Row>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: { paddingHorizontal: SCREEN_PADDING, paddingVertical: GAP, backgroundColor: colors.background },
}));
