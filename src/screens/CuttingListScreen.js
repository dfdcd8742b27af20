import { CuttingListView } from '../components/cutting/CuttingListView';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ProjectLoader } from '../components/projects/ProjectLoader';
import { Button } from '../components/ui/Button';
import { useBenchDesign } from '../context/BenchDesignContext';
import { useOpenProjectSheet } from '../context/ProjectSheetContext';
import { buildCuttingList } from '../domain/cuttingList';

const TITLE = 'Cutting list';

export function CuttingListScreen({ route }) {
  const projectId = route.params?.projectId;
  if (!projectId) return <BenchCuttingList />;

  return (
    <ProjectLoader projectId={projectId} title={TITLE}>
      {(project) => (
        <Screen header={<ScreenHeader title={TITLE} />}>
          <CuttingListView cuttingList={project.cuttingList} design={project} />
        </Screen>
      )}
    </ProjectLoader>
  );
}

function BenchCuttingList() {
  const design = useBenchDesign();
  const openProjectSheet = useOpenProjectSheet();
  return (
    <Screen
      header={<ScreenHeader title={TITLE} />}
      footer={<Button label="Save as project" onPress={() => openProjectSheet({ design })} />}
    >
      <CuttingListView cuttingList={buildCuttingList(design)} design={design} />
    </Screen>
  );
}
