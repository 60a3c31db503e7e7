export const selectSourceTexts = (sql, seq) =>
  sql.one('SELECT note, link, ocrText FROM photoTexts WHERE seq = ?', seq);

/** Takes rows of `{ seq, note, link, text }`. Triggers bring `searchWords` into step. */
export const saveSearchCopies = (sql, copies) =>
  sql.all(
    `INSERT INTO searchCopies (seq, note, link, text)
     SELECT value ->> 'seq', value ->> 'note', value ->> 'link', value ->> 'text'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET note = excluded.note, link = excluded.link, text = excluded.text`,
    copies,
  );
