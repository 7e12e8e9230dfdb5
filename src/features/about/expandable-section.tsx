import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { SCREEN_PADDING } from '@/ui/theme';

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
