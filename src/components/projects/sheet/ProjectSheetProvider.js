import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { ProjectSheetContext } from '../../../context/ProjectSheetContext';
import { createProjectDraft } from '../../../domain/projectDraft';
import { useProjectDraftRecovery } from '../../../hooks/useProjectDraft';
import { useSheet } from '../../../hooks/useSheet';
import { ProjectSheet } from './ProjectSheet';

export function ProjectSheetProvider({ children }) {
  const navigation = useNavigation();
  const sheet = useSheet();
  const { open } = sheet;
  const openProjectSheet = useCallback((source) => open(createProjectDraft(source)), [open]);
  useProjectDraftRecovery(open);

  return (
    <ProjectSheetContext value={openProjectSheet}>
      {children}
      {sheet.isOpen && (
        <ProjectSheet
          controller={sheet}
          draft={sheet.payload}
          onSaved={(projectId) => navigation.navigate('ProjectDetail', { projectId })}
        />
      )}
    </ProjectSheetContext>
  );
}
