import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

/** picture is a drawing or an IconDisc; action holds the props of a Button. */
export function EmptyState({ picture, title, message, action }) {
  return (
    <Card style={styles.card}>
      {picture}
      <Text preset="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {action ? <Button style={styles.action} {...action} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  action: { maxWidth: '100%', marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
