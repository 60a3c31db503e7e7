// Files that may exist while no photo owns them: about to be written, or about to be removed.

export const markLoose = (sql, names) =>
  sql.all('INSERT OR IGNORE INTO looseFiles SELECT value FROM json_each(?)', names);

export const unmarkLoose = (sql, names) =>
  sql.all('DELETE FROM looseFiles WHERE name IN (SELECT value FROM json_each(?))', names);

export const selectLoose = async (sql) =>
  (await sql.all('SELECT name FROM looseFiles')).map((row) => row.name);
