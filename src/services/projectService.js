import { AppError, assertValid, ERROR_CODES } from '../domain/errors';
import { validateProjectDates, validateProjectName, validateProjectNotes } from '../domain/project';
import { applyProjectEdit, buildNewProject, buildProjectCopy } from '../domain/projectRecord';
import { applyStatusChange } from '../domain/projectStatus';
import { addMissingFlag, deletePendingFiles } from './photoFileService';
import { requireRecord, updateProjectInTransaction } from './transactionHelpers';

/** `filter` is `{ status, searchText, limit, offset }`, each optional. */
export async function listProjects(adapters, filter) {
  const projects = await adapters.storage.projects.list(filter);
  const coverPhotoIds = projects.flatMap(({ coverPhotoId }) => coverPhotoId ?? []);
  const photos = await adapters.storage.photos.listByIds(coverPhotoIds);
  const coverPhotos = await addMissingFlag(adapters, photos);
  const coverPhotoById = new Map(coverPhotos.map((photo) => [photo.id, photo]));
  return projects.map((project) => ({
    ...project,
    coverPhoto: coverPhotoById.get(project.coverPhotoId) ?? null,
  }));
}

/** Resolves `{ planned, soaking, inProgress, finished, abandoned }`. */
export function countProjectsByStatus({ storage }) {
  return storage.projects.countByStatus();
}

export function getProject({ storage }, projectId) {
  return storage.projects.get(projectId);
}

export function listMeasuredProjects({ storage }, { materialId, structureId }) {
  return storage.projects.listMeasured({ materialId, structureId });
}

/** Stores `applyChange(project, now)` atomically. Returning `project` itself writes nothing. */
export function updateProject({ storage }, projectId, applyChange) {
  return storage.runTransaction((transaction) =>
    updateProjectInTransaction(transaction, projectId, applyChange),
  );
}

function assertValidText(project) {
  assertValid('name', validateProjectName(project.name));
  assertValid('notes', validateProjectNotes(project.notes));
}

export function createProject({ storage, generateId }, fields) {
  return storage.runTransaction(async (transaction) => {
    const project = buildNewProject(generateId(), fields, new Date());
    assertValidText(project);
    await transaction.projectDraft.delete();
    await transaction.projects.put(project);
    return project;
  });
}

export function editProject({ storage }, projectId, fields) {
  return storage.runTransaction(async (transaction) => {
    await transaction.projectDraft.delete();
    return updateProjectInTransaction(transaction, projectId, (project, now) => {
      const editedProject = applyProjectEdit(project, fields, now);
      assertValidText(editedProject);
      return editedProject;
    });
  });
}

export function changeProjectStatus(adapters, projectId, status) {
  return updateProject(adapters, projectId, (project, now) =>
    applyStatusChange(project, status, now),
  );
}

/** An omitted date keeps its value, and null clears it. */
export function changeProjectDates(adapters, projectId, dates) {
  return updateProject(adapters, projectId, (project, now) => {
    const { startedAt = project.startedAt, finishedAt = project.finishedAt } = dates;
    assertValid('dates', validateProjectDates({ startedAt, finishedAt }, now));
    if (finishedAt !== null && project.status !== 'finished') {
      throw new AppError(
        ERROR_CODES.invalidInput,
        `finishedAt must be null for status: ${project.status}`,
      );
    }
    return { ...project, startedAt, finishedAt };
  });
}

export function duplicateProject({ storage, generateId }, projectId) {
  return storage.runTransaction(async (transaction) => {
    const project = await requireRecord(transaction.projects, projectId);
    const copy = buildProjectCopy(generateId(), project, new Date());
    await transaction.projects.put(copy);
    return copy;
  });
}

export async function deleteProject(adapters, projectId) {
  const fileUris = await adapters.storage.runTransaction(async (transaction) => {
    const photos = await transaction.photos.list({ projectId });
    await transaction.projects.delete(projectId);
    const draft = await transaction.projectDraft.get();
    if (draft?.projectId === projectId) await transaction.projectDraft.delete();
    for (const { fileUri } of photos) {
      await transaction.pendingFileDeletions.put({ fileUri });
    }
    return photos.map(({ fileUri }) => fileUri);
  });
  await deletePendingFiles(adapters, fileUris);
}
