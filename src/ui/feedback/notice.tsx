import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from './announcements';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { Row } from '../layout/stack';
import { GAP, RADII, TONES } from '../theme/theme';
import { useColors } from '../theme/themed-styles';

type NoticeProps = { message: string; tone?: 'muted' | 'warning' | 'danger' };

/** An inline message. With the `danger` tone it is an error, which screen readers announce. */
export function Notice({ message, tone = 'muted' }: NoticeProps) {
  const colors = useColors();
  const { background, text } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <Row
      accessible
      accessibilityRole={tone === 'danger' ? 'alert' : 'text'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={tone === 'muted' ? Info : TriangleAlert} size={16} color={text} />
      <Text size="label" weight="semibold" color={text}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, paddingVertical: GAP, borderRadius: RADII.control },
});
