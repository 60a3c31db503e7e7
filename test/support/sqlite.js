import { Database } from 'node-sqlite3-wasm';

/** What `device/sqlite` gives the app, on real SQLite under Node. */
export function connectInNode(file = ':memory:') {
  const database = new Database(file);
  database.exec('PRAGMA foreign_keys = OFF');
  return {
    script: async (statements) => database.exec(statements),
    query: async (statement, params) => database.all(statement, params),
    close: async () => database.close(),
  };
}
