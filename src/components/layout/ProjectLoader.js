import { useProject } from '../../hooks/queries/useProject';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { IconDisc } from '../ui/IconDisc';
import { Skeleton } from '../ui/Skeleton';

/** Renders children(project), or the loading, error or deleted state. */
export function ProjectLoader({ projectId, children }) {
  const { data: project, isPending, isError, refetch } = useProject(projectId);
  if (project) return children(project);
  if (isPending) return <Skeleton label="Loading the project" />;
  if (isError) return <ErrorState title="This project did not open" onRetry={refetch} />;
  return (
    <EmptyState
      picture={<IconDisc icon="basket" />}
      title="Project not found"
      message="It has been deleted. Go back to see your other baskets."
    />
  );
}
