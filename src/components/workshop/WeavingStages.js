import { memo, useCallback, useState } from 'react';

import { findStageIndex, listStages } from '../../domain/weavingProgress';
import { ScreenHeader } from '../layout/ScreenHeader';
import { AddPhotoButton } from '../photos/AddPhotoButton';
import { ProgressDrawing } from './ProgressDrawing';
import { StageCard } from './StageCard';
import { StageControls } from './StageControls';
import { StageTabs } from './StageTabs';
import { WeavingLayout } from './WeavingLayout';

/** Memoised, so that a tap renders it once and not again when its write settles. */
export const WeavingStages = memo(function WeavingStages({
  project,
  progress,
  onChangeProgress,
  onChangeCount,
}) {
  // Unless status is inProgress, the selected stage is local state and is not stored.
  const [previewStageId, setPreviewStageId] = useState(null);
  const stages = listStages(project, progress);
  const currentIndex = findStageIndex(stages, previewStageId ?? progress.stageId);
  const { id: stageId, roundCount } = stages[currentIndex];

  const isInProgress = project.status === 'inProgress';
  const showStage = useCallback(
    (nextStageId) => {
      if (isInProgress) onChangeProgress({ stageId: nextStageId });
      setPreviewStageId(isInProgress ? null : nextStageId);
    },
    [isInProgress, onChangeProgress],
  );

  return (
    <WeavingLayout
      header={<ScreenHeader title={project.name} titleLineCount={1} />}
      tabs={
        <StageTabs
          stages={stages}
          currentIndex={currentIndex}
          isFinished={project.status === 'finished'}
          onSelect={showStage}
        />
      }
      controls={
        <StageControls
          project={project}
          stages={stages}
          currentIndex={currentIndex}
          onSelectStage={showStage}
          onChangeCount={onChangeCount}
        />
      }
    >
      <ProgressDrawing design={project} stageId={stageId} roundCount={roundCount ?? 0} />
      {stageId === 'finish' && <AddPhotoButton project={project} />}
      <StageCard project={project} stageId={stageId} />
    </WeavingLayout>
  );
});
