import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

/** The line under a field. tone is 'danger' or 'info'. Renders nothing without a message. */
export function FieldMessage({ message, tone = 'danger' }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name={tone === 'danger' ? 'error' : 'info'} size={18} color={tone} />
      <Text preset="captionStrong" color={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
