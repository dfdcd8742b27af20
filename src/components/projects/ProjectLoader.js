import { useNavigation } from '@react-navigation/native';

import { useProject } from '../../hooks/queries/useProject';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { IconDisc } from '../ui/IconDisc';
import { Skeleton } from '../ui/Skeleton';

/** Renders children(project), or a whole screen headed title while it is loading, failed or deleted. */
export function ProjectLoader({ projectId, title, children }) {
  const navigation = useNavigation();
  const { data: project, isPending, isError, isSuccess, refetch } = useProject(projectId);
  if (project) return children(project);

  return (
    <Screen header={<ScreenHeader title={title} />}>
      {isPending && <Skeleton label="Loading this basket" isList={false} />}
      {isError && <ErrorState title="This basket could not be read" onRetry={refetch} />}
      {isSuccess && (
        <EmptyState
          picture={<IconDisc icon="basket" tone="neutral" />}
          title="This basket has been deleted"
          message="Your other baskets are as you left them."
          action={{
            label: 'Go to your baskets',
            onPress: () => navigation.popTo('Tabs', { screen: 'Projects' }),
          }}
        />
      )}
    </Screen>
  );
}
