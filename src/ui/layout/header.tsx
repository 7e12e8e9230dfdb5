import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from './stack';
import { Text } from '../content/text';
import { IconButton } from '../controls/icon-button';
import { GAP, SCREEN_PADDING } from '../theme/theme';

/** The header of a stack screen; `children` appear at its end. */
export function StackHeader({ title, children }: { title: string; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={styles.stackHeader}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        isRepeatable={false}
        onPress={() => router.back()}
      />
      <Row isFlexible justify="space-between" canWrap style={styles.titleRow}>
        <Text accessibilityRole="header" size="subtitle" weight="bold">
          {title}
        </Text>
        {children}
      </Row>
    </Row>
  );
}

export function TabHeader({ title }: { title: string }) {
  return (
    <Row style={styles.tabHeader}>
      <Text accessibilityRole="header" size="title" weight="bold">
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { paddingLeft: 4, paddingRight: SCREEN_PADDING, paddingVertical: 4 },
  titleRow: { rowGap: 0 },
  tabHeader: { paddingHorizontal: SCREEN_PADDING + 2, paddingTop: SCREEN_PADDING, paddingBottom: GAP },
});
