import { EmptyState } from './EmptyState';
import { IconDisc } from './IconDisc';

export function ErrorState({ title, message = 'Nothing has been changed or lost.', onRetry }) {
  return (
    <EmptyState
      picture={<IconDisc icon="error" tone="danger" />}
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
