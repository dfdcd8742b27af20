import { CuttingListView } from '../components/cutting/CuttingListView';
import { ProjectLoader } from '../components/layout/ProjectLoader';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { Button } from '../components/ui/Button';
import { useBenchDesign } from '../context/BenchDesignContext';
import { useOpenProjectSheet } from '../context/ProjectSheetContext';
import { buildCuttingList } from '../domain/cuttingList';

export function CuttingListScreen({ route }) {
  const projectId = route.params?.projectId;
  const header = <ScreenHeader title="Cutting list" />;
  if (!projectId) return <BenchCuttingList header={header} />;

  return (
    <Screen header={header}>
      <ProjectLoader projectId={projectId}>
        {({ cuttingList, materialId }) => (
          <CuttingListView cuttingList={cuttingList} materialId={materialId} />
        )}
      </ProjectLoader>
    </Screen>
  );
}

function BenchCuttingList({ header }) {
  const design = useBenchDesign();
  const openProjectSheet = useOpenProjectSheet();
  return (
    <Screen
      header={header}
      footer={<Button label="Save as project" onPress={() => openProjectSheet({ design })} />}
    >
      <CuttingListView cuttingList={buildCuttingList(design)} materialId={design.materialId} />
    </Screen>
  );
}
