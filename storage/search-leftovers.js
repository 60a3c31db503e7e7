/**
 * Rewrites the database file if words were deleted since the last call. `secure_delete` zeroes a
 * deleted row, but not the stray copies that SQLite left in pages when it moved that row earlier.
 * This takes time and room in proportion to the library, so a file over `mostBytes` stays due.
 */
export const scrubDeletedWords = (database, mostBytes = Infinity) =>
  database.read(async (sql) => {
    const due = await sql.one(
      'SELECT page_count * page_size AS bytes FROM searchLeftovers, pragma_page_count, pragma_page_size',
    );
    if (due && due.bytes <= mostBytes) await sql.script('VACUUM; DELETE FROM searchLeftovers');
  });
