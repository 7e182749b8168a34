import { escapeIdentifier, type Pool } from 'pg';

/** Maps each `schema.table` to its rows, as JSON text with every column. */
export type DatabaseSnapshot = Record<string, string[]>;

/** Reads every table and materialized view in the catalogue, except those of PostgreSQL and its extensions. */
export async function readDatabaseSnapshot(pool: Pool): Promise<DatabaseSnapshot> {
  const { rows: tables } = await pool.query<{ schema: string; name: string }>(`
    select nspname as schema, relname as name
    from pg_class join pg_namespace on pg_namespace.oid = relnamespace
    where relkind in ('r', 'm') and nspname not in ('pg_catalog', 'information_schema')
      and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')`);

  const snapshot: DatabaseSnapshot = {};
  for (const { schema, name } of tables) {
    const { rows } = await pool.query<{ json: string }>(
      `select to_jsonb(table_row)::text as json from ${escapeIdentifier(schema)}.${escapeIdentifier(name)} as table_row`,
    );
    snapshot[`${schema}.${name}`] = rows.map(({ json }) => json);
  }
  return snapshot;
}

/** Keeps the matching rows, and omits the tables without any. */
export function filterRows(
  snapshot: DatabaseSnapshot,
  isMatch: (row: string, table: string) => boolean,
): DatabaseSnapshot {
  const matches: DatabaseSnapshot = {};
  for (const [table, rows] of Object.entries(snapshot)) {
    const matchingRows = rows.filter((row) => isMatch(row, table));
    if (matchingRows.length > 0) matches[table] = matchingRows;
  }
  return matches;
}

/** Returns the rows that were inserted or changed since `baseline`. */
export function findNewRows(snapshot: DatabaseSnapshot, baseline: DatabaseSnapshot): DatabaseSnapshot {
  return filterRows(snapshot, (row, table) => !baseline[table]?.includes(row));
}
