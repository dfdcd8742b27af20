import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { PhotoGrid } from '../components/photos/PhotoGrid';
import { DatesCard } from '../components/projects/detail/DatesCard';
import { DeleteProjectButton } from '../components/projects/detail/DeleteProjectButton';
import { DesignCard } from '../components/projects/detail/DesignCard';
import { MakeAnotherButton } from '../components/projects/detail/MakeAnotherButton';
import { NotesCard } from '../components/projects/detail/NotesCard';
import { ProjectCover } from '../components/projects/detail/ProjectCover';
import { ProjectSummary } from '../components/projects/detail/ProjectSummary';
import { SavedResultsCard } from '../components/projects/detail/SavedResultsCard';
import { StatusActions } from '../components/projects/detail/StatusActions';
import { ProjectLoader } from '../components/projects/ProjectLoader';
import { Button } from '../components/ui/Button';
import { ButtonRow } from '../components/ui/ButtonRow';
import { WorkshopCard } from '../components/workshop/WorkshopCard';
import { useOpenProjectSheet } from '../context/ProjectSheetContext';
import { getStatusName } from '../domain/descriptions/project';
import { useIsLargeText } from '../hooks/useIsLargeText';

const TITLE = 'Project';

export function ProjectDetailScreen({ route }) {
  return (
    <ProjectLoader projectId={route.params.projectId} title={TITLE}>
      {(project) => <ProjectDetail key={project.id} project={project} />}
    </ProjectLoader>
  );
}

function ProjectDetail({ project }) {
  const openProjectSheet = useOpenProjectSheet();
  const isLargeText = useIsLargeText();
  const scrollRef = useRef(null);

  function showStatus({ status }) {
    scrollRef.current.scrollTo({ y: 0 });
    AccessibilityInfo.announceForAccessibility(getStatusName(status));
  }

  const statusActions = <StatusActions project={project} onChanged={showStatus} />;
  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader title={TITLE} scrolledTitle={project.name} titleLineCount={1}>
          <Button
            label="Edit"
            icon="edit"
            variant="plain"
            onPress={() => openProjectSheet({ project })}
          />
        </ScreenHeader>
      }
      footer={!isLargeText && statusActions}
    >
      <ProjectCover project={project} />
      <ProjectSummary project={project} />
      {isLargeText && statusActions}
      <WorkshopCard project={project} />
      <SavedResultsCard project={project} />
      <DesignCard project={project} />
      <DatesCard key={project.status} project={project} />
      <NotesCard
        notes={project.notes}
        onEdit={() => openProjectSheet({ project, isNotesOnly: true })}
      />
      <PhotoGrid project={project} />
      <ButtonRow>
        {project.status !== 'finished' && (
          <MakeAnotherButton projectId={project.id} variant="secondary" />
        )}
        <DeleteProjectButton project={project} />
      </ButtonRow>
    </Screen>
  );
}
