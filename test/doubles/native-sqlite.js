// Real SQLite in the place of expo-sqlite's native module, so that its own JavaScript runs.
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import { phone } from './phone';

const WRITES = /^\s*(INSERT|UPDATE|DELETE|CREATE|COMMIT|REPLACE)/;

const onPhone = (file) => path.join(phone.root, file);

class NativeDatabase {
  constructor(file) {
    this.file = file;
  }

  async initAsync() {
    this.database = new Database(onPhone(this.file));
    phone.connections.add(this.database);
    this.database.exec('PRAGMA foreign_keys = OFF');
  }

  perform(source, job) {
    if (WRITES.test(source)) phone.beforeWrite({ kind: 'sql', source });
    return job(this.database);
  }

  async execAsync(source) {
    this.perform(source, (database) => database.exec(source));
  }

  async prepareAsync(statement, source) {
    statement.source = source;
  }

  async closeAsync() {
    if (phone.connections.delete(this.database)) this.database.close();
  }
}

class NativeStatement {
  async runAsync(native, params) {
    const values = Object.values(params);
    this.rows = native.perform(this.source, (database) => database.all(this.source, values));
    return { firstRowValues: Object.values(this.rows[0] ?? {}) };
  }

  getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});

  getAllAsync = async () => this.rows.slice(1).map(Object.values);

  async finalizeAsync() {}
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: 'Documents/SQLite',
  ensureDatabasePathExistsAsync: async (file) =>
    mkdirSync(path.dirname(onPhone(file)), { recursive: true }),
  async deleteDatabaseAsync(file) {
    phone.beforeWrite({ kind: 'delete' });
    if (phone.connections.size > 0) throw new Error('Unable to delete a database that is open');
    rmSync(onPhone(file));
  },
};
