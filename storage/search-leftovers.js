/**
 * Rewrites the database file if words were deleted since the last call. `secure_delete` zeroes a
 * deleted row, but not the stray copies that SQLite left in pages when it moved that row earlier.
 * This takes time and room in proportion to the library, so call it when nobody is waiting.
 */
export const scrubDeletedWords = (database) =>
  database.read(async (sql) => {
    if (await sql.one('SELECT 1 FROM searchLeftovers')) {
      await sql.script('VACUUM; DELETE FROM searchLeftovers');
    }
  });
