import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const NAME = 'library.db';

export async function connect() {
  const database = await openDatabaseAsync(NAME);
  return {
    script: (statements) => database.execAsync(statements),
    async query(source, params) {
      const statement = await database.prepareAsync(source);
      try {
        return await (await statement.executeAsync(params)).getAllAsync();
      } finally {
        // Finalising repeats a failed statement's error in words that hide its cause.
        await statement.finalizeAsync().catch(() => {});
      }
    },
    close: () => database.closeAsync(),
  };
}

export const deleteDatabase = () => deleteDatabaseAsync(NAME);
