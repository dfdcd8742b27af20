const CODECS = {
  plain: { encode: (value) => value, decode: (value) => value },
  boolean: { encode: Number, decode: Boolean },
  json: { encode: JSON.stringify, decode: JSON.parse },
};

function convertFields(table, source, direction) {
  return Object.fromEntries(
    table.fields.map((field) => {
      const codec = CODECS[table.encodings?.[field] ?? 'plain'];
      const value = source[field] ?? null;
      return [field, value === null ? null : codec[direction](value)];
    }),
  );
}

export function buildPlaceholders(values) {
  return values.map(() => '?').join(', ');
}

export async function selectRecords(executor, table, clauses, parameters = []) {
  const sql = `SELECT ${table.fields.join(', ')} FROM ${table.name} ${clauses}`;
  const rows = await executor.queryRows(sql, parameters);
  return rows.map((row) => convertFields(table, row, 'decode'));
}

// INSERT OR REPLACE would delete the row first, which cascades from a project to its photos.
async function upsertRecord(executor, table, record) {
  const row = { ...convertFields(table, record, 'encode'), ...table.deriveColumns?.(record) };
  const columns = Object.keys(row);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  await executor.runStatement(
    `INSERT INTO ${table.name} (${columns.join(', ')}) VALUES (${buildPlaceholders(columns)})
     ON CONFLICT (${table.keyField}) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}

export function createTableStore(executor, table) {
  const keyClause = `WHERE ${table.keyField} = ?`;
  return {
    async get(key) {
      const [record = null] = await selectRecords(executor, table, keyClause, [key]);
      return record;
    },
    list: () => selectRecords(executor, table, 'ORDER BY rowid'),
    put: (record) => upsertRecord(executor, table, record),
    delete: (key) => executor.runStatement(`DELETE FROM ${table.name} ${keyClause}`, [key]),
    clear: () => executor.runStatement(`DELETE FROM ${table.name}`),
  };
}
