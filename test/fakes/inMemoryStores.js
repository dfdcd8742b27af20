import {
  FAVOURITES_TABLE,
  PENDING_FILE_DELETIONS_TABLE,
  PHOTOS_TABLE,
  PROJECTS_TABLE,
} from '../../src/adapters/sqliteStorage/tables';
import { splitSearchTerms } from '../../src/domain/projectSearch';
import { PROJECT_STATUSES } from '../../src/domain/projectStatus';
import { normalizeSearchText } from '../../src/domain/text';

function createMapStore(records, { keyField, fields }) {
  return {
    get: (key) => records.get(key) ?? null,
    list: () => [...records.values()],
    put(record) {
      const entries = fields.map((field) => [field, record[field] ?? null]);
      records.set(record[keyField], Object.fromEntries(entries));
    },
    delete(key) {
      records.delete(key);
    },
    clear: () => records.clear(),
  };
}

// Of records with equal values, the last inserted comes first.
function sortDescending(records, field) {
  return records.sort((a, b) => (a[field] ?? '').localeCompare(b[field] ?? '')).reverse();
}

function createProjectStore(tables, photoStore) {
  const store = createMapStore(tables.projects, PROJECTS_TABLE);

  function hasTerm({ id, name, notes }, term) {
    const captions = photoStore.list({ projectId: id }).map(({ caption }) => caption);
    return [name, notes, ...captions].some((text) => normalizeSearchText(text).includes(term));
  }

  function listProjects({ status, searchText, limit, offset } = {}) {
    const terms = splitSearchTerms(searchText);
    const matches = store
      .list()
      .filter((project) => !status || project.status === status)
      .filter((project) => terms.every((term) => hasTerm(project, term)));
    return sortDescending(matches, 'updatedAt')
      .slice(offset ?? 0)
      .slice(0, limit ?? Infinity);
  }

  function deleteProject(projectId) {
    photoStore.list({ projectId }).forEach(({ id }) => photoStore.delete(id));
    store.delete(projectId);
  }

  return {
    ...store,
    list: listProjects,
    listMeasured({ materialId, structureId }) {
      const matches = store
        .list()
        .filter((project) => project.status === 'finished' && project.actuals !== null)
        .filter((project) => project.materialId === materialId)
        .filter((project) => project.structureId === structureId);
      return sortDescending(matches, 'finishedAt');
    },
    countByStatus: () =>
      Object.fromEntries(
        PROJECT_STATUSES.map(({ id }) => [id, listProjects({ status: id }).length]),
      ),
    delete: deleteProject,
    clear: () => store.list().forEach(({ id }) => deleteProject(id)),
  };
}

function createPhotoStore(tables) {
  const store = createMapStore(tables.photos, PHOTOS_TABLE);
  return {
    ...store,
    list: (filter) =>
      store.list().filter((photo) => !filter || photo.projectId === filter.projectId),
    listByIds: (photoIds) => store.list().filter(({ id }) => photoIds.includes(id)),
    put(photo) {
      if (!tables.projects.has(photo.projectId)) {
        throw new Error(`FOREIGN KEY constraint failed for projectId: ${photo.projectId}`);
      }
      store.put(photo);
    },
  };
}

function createPendingFileDeletionStore(tables) {
  const store = createMapStore(tables.pendingFileDeletions, PENDING_FILE_DELETIONS_TABLE);
  return {
    ...store,
    putForAllPhotos: () => tables.photos.forEach(({ fileUri }) => store.put({ fileUri })),
    deleteMany: (fileUris) => fileUris.forEach((fileUri) => store.delete(fileUri)),
  };
}

function createSingletonStore({ singletons }, name) {
  const getValue = () => singletons.get(name) ?? null;
  return {
    get: getValue,
    list: () => (getValue() === null ? [] : [getValue()]),
    put(value) {
      singletons.set(name, value);
    },
    delete() {
      singletons.delete(name);
    },
  };
}

/** Synchronous stores over `tables`, an object of Maps. */
export function createInMemoryStores(tables) {
  const photos = createPhotoStore(tables);
  return {
    photos,
    projects: createProjectStore(tables, photos),
    favourites: createMapStore(tables.favourites, FAVOURITES_TABLE),
    pendingFileDeletions: createPendingFileDeletionStore(tables),
    ...Object.fromEntries(
      ['benchState', 'settings', 'projectDraft', 'pendingPhotoPick'].map((name) => [
        name,
        createSingletonStore(tables, name),
      ]),
    ),
  };
}
