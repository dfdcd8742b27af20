import { Screen } from '../components/layout/Screen';
import { ProjectLoader } from '../components/projects/ProjectLoader';
import { KeepAwakeWhileFocused } from '../components/workshop/KeepAwakeWhileFocused';
import { WeavingStages } from '../components/workshop/WeavingStages';
import { useWeavingProgress } from '../hooks/queries/useWeavingProgress';
import { useToastAtTop } from '../hooks/useToastAtTop';

export function WeavingScreen({ route }) {
  // In its default position, a toast covers the round count.
  useToastAtTop();
  return (
    <ProjectLoader projectId={route.params.projectId} title="Weaving mode">
      {(project) => (
        <Screen isScrollable={false}>
          <KeepAwakeWhileFocused />
          <WeavingMode project={project} />
        </Screen>
      )}
    </ProjectLoader>
  );
}

/** Reads the progress below Screen, so that a tap re-renders only what shows it. */
function WeavingMode({ project }) {
  const { progress, changeProgress, changeRoundCount } = useWeavingProgress(project);
  return (
    <WeavingStages
      project={project}
      progress={progress}
      onChangeProgress={changeProgress}
      onChangeCount={changeRoundCount}
    />
  );
}
