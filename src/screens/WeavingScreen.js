import { useCallback, useState } from 'react';

import { Screen } from '../components/layout/Screen';
import { AddPhotoButton } from '../components/photos/AddPhotoButton';
import { ProjectLoader } from '../components/projects/ProjectLoader';
import { KeepAwakeWhileFocused } from '../components/workshop/KeepAwakeWhileFocused';
import { ProgressDrawing } from '../components/workshop/ProgressDrawing';
import { StageCard } from '../components/workshop/StageCard';
import { StageControls } from '../components/workshop/StageControls';
import { StageTabs } from '../components/workshop/StageTabs';
import { WeavingHeader } from '../components/workshop/WeavingHeader';
import { WeavingLayout } from '../components/workshop/WeavingLayout';
import { findStageIndex, listStages } from '../domain/weavingProgress';
import { useWeavingProgress } from '../hooks/queries/useWeavingProgress';

export function WeavingScreen({ route }) {
  return (
    <ProjectLoader projectId={route.params.projectId} title="Weaving mode">
      {(project) => (
        <Screen isScrollable={false}>
          <KeepAwakeWhileFocused />
          <WeavingStages project={project} />
        </Screen>
      )}
    </ProjectLoader>
  );
}

/** Reads the progress below Screen, so that a tap re-renders only what shows it. */
function WeavingStages({ project }) {
  const { progress, changeProgress, changeRoundCount } = useWeavingProgress(project);
  // Looking through the stages before starting stores nothing.
  const [previewStageId, setPreviewStageId] = useState(null);
  const stages = listStages(project, progress);
  const currentIndex = findStageIndex(stages, previewStageId ?? progress.stageId);
  const { id: stageId, roundCount } = stages[currentIndex];

  const isInProgress = project.status === 'inProgress';
  const showStage = useCallback(
    (nextStageId) => {
      if (isInProgress) changeProgress({ stageId: nextStageId });
      setPreviewStageId(isInProgress ? null : nextStageId);
    },
    [isInProgress, changeProgress],
  );

  return (
    <WeavingLayout
      header={<WeavingHeader title={project.name} stageId={stageId} onSelectStage={showStage} />}
      tabs={<StageTabs stages={stages} currentIndex={currentIndex} onSelect={showStage} />}
      controls={
        <StageControls
          project={project}
          stages={stages}
          currentIndex={currentIndex}
          onSelectStage={showStage}
          onChangeCount={changeRoundCount}
        />
      }
    >
      <ProgressDrawing design={project} stageId={stageId} roundCount={roundCount ?? 0} />
      {stageId === 'finish' && <AddPhotoButton project={project} />}
      <StageCard project={project} stageId={stageId} />
    </WeavingLayout>
  );
}
