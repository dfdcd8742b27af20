import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ProjectLoader } from '../components/projects/ProjectLoader';
import { SummaryPanel } from '../components/ui/SummaryPanel';
import { getStatusName } from '../domain/descriptions/project';

export function ProjectDetailScreen({ route }) {
  return (
    <ProjectLoader projectId={route.params.projectId} title="Project">
      {(project) => <ProjectDetail project={project} />}
    </ProjectLoader>
  );
}

function ProjectDetail({ project }) {
  return (
    <Screen header={<ScreenHeader title="Project" />}>
      <SummaryPanel overline={getStatusName(project.status)} title={project.name} />
    </Screen>
  );
}
