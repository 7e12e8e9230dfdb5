import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Card } from '@/ui/layout/card';
import { Column, Row } from '@/ui/layout/stack';
import { SCREEN_PADDING } from '@/ui/theme/theme';

type ExpandableSectionProps = { icon: LucideIcon; title: string; children: ReactNode };

export function ExpandableSection({ icon, title, children }: ExpandableSectionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Card>
        <Pressable
          accessibilityLabel={title}
          accessibilityState={{ expanded: isExpanded }}
          style={styles.header}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Row gap={12}>
            <Icon icon={icon} color="primary" />
            <Text weight="bold" style={styles.title}>
              {title}
            </Text>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
          </Row>
        </Pressable>
      </Card>
      {isExpanded && (
        <Column gap={10} style={styles.content}>
          {children}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 16 },
  title: { flex: 1 },
  content: { paddingHorizontal: 2, paddingTop: 4, paddingBottom: SCREEN_PADDING },
});
