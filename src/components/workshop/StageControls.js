import { useNavigation } from '@react-navigation/native';

import { describeFollowingStage, STAGE_NAMES } from '../../domain/descriptions/weaving';
import { useProjectMutation } from '../../hooks/queries/useProjectMutation';
import { changeProjectStatus } from '../../services/projectService';
import { startWeaving } from '../../services/workshopService';
import { RoundCounter } from './RoundCounter';
import { PanelText, WeavingPanel } from './WeavingPanel';

/** The panel for the project's status and, while it is in progress, for the current stage. */
export function StageControls({ project, stages, currentIndex, onSelectStage, onChangeCount }) {
  const stage = stages[currentIndex];
  const nextStage = stages[currentIndex + 1];

  if (project.status === 'finished') return <FinishedPanel />;
  if (project.status !== 'inProgress') return <StartPanel project={project} stageId={stage.id} />;
  if (!nextStage) return <FinishPanel project={project} />;
  if (stage.plannedRoundCount === null) {
    return (
      <ActionPanel
        overline={`Stage ${currentIndex + 1} of ${stages.length}`}
        message={describeFollowingStage(stages, currentIndex)}
        icon="check"
        label={`${STAGE_NAMES[stage.id]} done`}
        onPress={() => onSelectStage(nextStage.id)}
      />
    );
  }
  return (
    <RoundCounter
      design={project}
      stage={stage}
      nextStageId={nextStage.id}
      onChangeCount={onChangeCount}
      onSelectStage={onSelectStage}
    />
  );
}

function ActionPanel({ overline, message, ...action }) {
  return (
    <WeavingPanel action={action}>
      <PanelText preset="overline">{overline}</PanelText>
      <PanelText color="onPanel">{message}</PanelText>
    </WeavingPanel>
  );
}

function StartPanel({ project, stageId }) {
  const { mutate } = useProjectMutation((adapters) => startWeaving(adapters, project.id, stageId));
  return (
    <ActionPanel
      overline="Not started"
      message="Look through the stages, or begin."
      icon="basket"
      label={stageId === 'base' ? 'Start weaving' : 'Start from here'}
      onPress={mutate}
    />
  );
}

function FinishPanel({ project }) {
  const { mutate } = useProjectMutation((adapters) =>
    changeProjectStatus(adapters, project.id, 'finished'),
  );
  return (
    <ActionPanel
      overline="Last stage"
      message="Every end trimmed?"
      icon="check"
      label="Finish the basket"
      onPress={mutate}
    />
  );
}

function FinishedPanel() {
  const navigation = useNavigation();
  return (
    <ActionPanel
      overline="Finished"
      message="Next: measure it, on the project page."
      icon="back"
      label="Back to the project"
      onPress={navigation.goBack}
    />
  );
}
