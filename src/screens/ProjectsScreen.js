import { Screen } from '../components/layout/Screen';
import { NewProjectButton } from '../components/projects/NewProjectButton';
import { ProjectList } from '../components/projects/ProjectList';
import { ProjectListProvider, useProjectListState } from '../context/ProjectListContext';
import { useStableCallback } from '../hooks/useStableCallback';

export function ProjectsScreen() {
  return (
    <Screen isScrollable={false}>
      <ProjectListProvider>
        <FilteredProjects />
      </ProjectListProvider>
      <NewProjectButton />
    </Screen>
  );
}

function FilteredProjects() {
  const { projects, isLogEmpty, loadNextPage } = useProjectListState();
  const onEndReached = useStableCallback(loadNextPage);
  return <ProjectList projects={projects} isLogEmpty={isLogEmpty} onEndReached={onEndReached} />;
}
