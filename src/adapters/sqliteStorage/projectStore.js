import { splitSearchTerms } from '../../domain/projectSearch';
import { PROJECT_STATUSES } from '../../domain/projectStatus';
import { PROJECTS_TABLE } from './tables';
import { createTableStore, selectRecords } from './tableStore';

const NO_LIMIT = -1;

// instr() has no wildcards, so % and _ in a term need no escaping.
const TERM_CONDITION = `(
  instr(projects.searchText, ?) OR EXISTS (
    SELECT 1 FROM photos
    WHERE projectId = projects.id AND photos.searchText != '' AND instr(photos.searchText, ?)
  )
)`;

function listProjects(executor, { status, searchText, limit, offset } = {}) {
  const conditions = [
    ...(status ? [{ sql: 'status = ?', parameters: [status] }] : []),
    ...splitSearchTerms(searchText).map((term) => ({
      sql: TERM_CONDITION,
      parameters: [term, term],
    })),
  ];
  const whereClause =
    conditions.length > 0 ? `WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}` : '';
  return selectRecords(
    executor,
    PROJECTS_TABLE,
    `${whereClause} ORDER BY updatedAt DESC, rowid DESC LIMIT ? OFFSET ?`,
    [...conditions.flatMap(({ parameters }) => parameters), limit ?? NO_LIMIT, offset ?? 0],
  );
}

function listMeasuredProjects(executor, { materialId, structureId }) {
  return selectRecords(
    executor,
    PROJECTS_TABLE,
    `WHERE status = 'finished' AND actuals IS NOT NULL AND materialId = ? AND structureId = ?
     ORDER BY finishedAt DESC, rowid DESC`,
    [materialId, structureId],
  );
}

async function countProjectsByStatus(executor) {
  const rows = await executor.queryRows(
    'SELECT status, count(*) AS projectCount FROM projects GROUP BY status',
  );
  return Object.fromEntries([
    ...PROJECT_STATUSES.map(({ id }) => [id, 0]),
    ...rows.map(({ status, projectCount }) => [status, projectCount]),
  ]);
}

export function createProjectStore(executor) {
  return {
    ...createTableStore(executor, PROJECTS_TABLE),
    list: (filter) => listProjects(executor, filter),
    listMeasured: (filter) => listMeasuredProjects(executor, filter),
    countByStatus: () => countProjectsByStatus(executor),
  };
}
