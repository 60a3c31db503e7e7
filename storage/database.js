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

/**
 * Opens the library on a connection from `device/sqlite`. Jobs take turns, because a query
 * made during another job's transaction would become part of it.
 */
export async function openDatabase(connection) {
  const sql = {
    script: connection.script,
    all: (statement, ...params) => connection.query(statement, params),
    one: async (statement, ...params) => (await connection.query(statement, params))[0] ?? null,
  };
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

  await sql.script(PRAGMAS);
  await migrate({ read, write });
  return { read, write };
}
