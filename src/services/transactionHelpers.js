import { AppError, ERROR_CODES } from '../domain/errors';

export async function requireRecord(store, id) {
  const record = await store.get(id);
  if (!record) throw new AppError(ERROR_CODES.notFound, `No record with id: ${id}`);
  return record;
}

export async function updateProjectInTransaction(transaction, projectId, applyChange) {
  const now = new Date();
  const project = await requireRecord(transaction.projects, projectId);
  const changedProject = applyChange(project, now);
  if (changedProject === project) return project;
  const updatedProject = { ...changedProject, updatedAt: now.toISOString() };
  await transaction.projects.put(updatedProject);
  return updatedProject;
}
