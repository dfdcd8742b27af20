import { createContext, use } from 'react';

export const ProjectSheetContext = createContext(null);

/** Returns openProjectSheet: pass { design } to create, or { project, isNotesOnly? } to edit. */
export function useOpenProjectSheet() {
  return use(ProjectSheetContext);
}
