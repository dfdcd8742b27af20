import { areDesignsEqual, pickDesign } from './design';

/** The state of the project sheet, for an edit of project or a new project from design. */
export function createProjectDraft({ project, design, isNotesOnly = false }) {
  const { id = null, name = '', notes = '', status = 'planned' } = project ?? {};
  const fields = { name, notes, status, design: pickDesign(project ?? design) };
  return { projectId: id, isNotesOnly, initialFields: fields, fields };
}

/** An edit stores only these, because a restored draft can be older than its project. */
export function pickChangedFields({ initialFields, fields }) {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) =>
      field === 'design'
        ? !areDesignsEqual(value, initialFields.design)
        : value !== initialFields[field],
    ),
  );
}

export function hasUnsavedChanges(draft) {
  return Object.keys(pickChangedFields(draft)).length > 0;
}
