import { areDesignsEqual, pickDesign } from './design';

/** The state of the project sheet, for an edit of project or a new project from design. */
export function createProjectDraft({ project, design, isNotesOnly = false }) {
  const { id = null, name = '', notes = '', status = 'planned' } = project ?? {};
  const fields = { name, notes, status, design: pickDesign(project ?? design) };
  return { projectId: id, isNotesOnly, initialFields: fields, fields };
}

export function hasUnsavedChanges({ initialFields, fields }) {
  return (
    ['name', 'notes', 'status'].some((field) => fields[field] !== initialFields[field]) ||
    !areDesignsEqual(fields.design, initialFields.design)
  );
}
