import { migrate } from './migrations';

// Deleted words are overwritten, and the rollback journal, unlike a WAL, keeps no copy of them.
const PRAGMAS = `
  PRAGMA journal_mode = DELETE;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA busy_timeout = 3000;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32768;
`;

const toParameter = (value) => (Array.isArray(value) ? JSON.stringify(value) : (value ?? null));

/**
 * Opens the library on a connection from `device/sqlite`. Jobs take turns, because a query
 * made during another job's transaction would become part of it. An array parameter arrives in
 * SQL as JSON, for `json_each`.
 */
export async function openDatabase(connection) {
  const all = (statement, ...params) => connection.query(statement, params.map(toParameter));
  const one = async (...query) => (await all(...query))[0] ?? null;
  const sql = { script: connection.script, all, one };
  let lastJob = Promise.resolve();

  function read(job) {
    const result = lastJob.then(() => job(sql));
    lastJob = result.catch(() => {});
    return result;
  }

  const write = (job) =>
    read(async () => {
      await sql.script('BEGIN IMMEDIATE');
      try {
        const result = await job(sql);
        await sql.script('COMMIT');
        return result;
      } catch (error) {
        // SQLite has already rolled back after some errors, a full disk among them.
        await sql.script('ROLLBACK').catch(() => {});
        throw error;
      }
    });

  const close = () => read(connection.close);

  try {
    await sql.script(PRAGMAS);
    await migrate({ read, write });
  } catch (error) {
    await close();
    throw error;
  }
  return { read, write, close };
}
