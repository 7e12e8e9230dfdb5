import { type ReactNode, use, useEffect } from 'react';
import { BackHandler, StyleSheet } from 'react-native';

import { OpenSheetCountContext, useCloseSheet } from './sheet-context';
import { Text } from '../content/text';
import { Column, Row } from '../layout/stack';
import { SCREEN_PADDING } from '../theme/theme';

export type SheetBodyProps = { title: string; titleAccessory?: ReactNode; children: ReactNode };

/** The title and content of a sheet. It is mounted only while the sheet is presented. */
export function SheetBody({ title, titleAccessory, children }: SheetBodyProps) {
  const closeSheet = useCloseSheet();
  const changeOpenSheetCount = use(OpenSheetCountContext);

  useEffect(() => {
    changeOpenSheetCount(1);
    return () => changeOpenSheetCount(-1);
  }, [changeOpenSheetCount]);

  // The library ignores the Android Back button.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [closeSheet]);

  return (
    <Column accessibilityViewIsModal style={styles.body} onAccessibilityEscape={() => closeSheet()}>
      <Row justify="space-between" canWrap style={styles.titleRow}>
        <Text accessibilityRole="header" size="headline" weight="bold">
          {title}
        </Text>
        {titleAccessory}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SCREEN_PADDING },
  titleRow: { paddingHorizontal: 2, paddingVertical: 4 },
});
