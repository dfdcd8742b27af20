import { createContext, use } from 'react';

export const ProjectSheetContext = createContext(null);

/** Returns openProjectSheet: pass { design } for a new project, or { project } to edit one. */
export function useOpenProjectSheet() {
  return use(ProjectSheetContext);
}
