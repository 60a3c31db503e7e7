import { visibleIn } from './visibility';

export const requeueInterrupted = (sql) =>
  sql.all(`UPDATE photos SET ocrStatus = 'pending' WHERE ocrStatus = 'processing'`);

const REQUEUE = `UPDATE photos SET ocrStatus = 'pending', ocrStarts = 0`;

export const requeueAll = (sql) => sql.all(REQUEUE);

export const requeueOne = (sql, seq) => sql.all(`${REQUEUE} WHERE seq = ?`, seq);

/** The newest waiting photo goes first, so that a fresh scan does not wait behind a backlog. */
export const claimPending = (sql) =>
  sql.one(
    `UPDATE photos SET ocrStatus = 'processing', ocrStarts = ocrStarts + 1
     WHERE seq = (SELECT max(seq) FROM photos WHERE ocrStatus = 'pending')
     RETURNING seq, fileName, width, height, ocrStarts`,
  );

/** Gives null if the photo was deleted or queued again while it was being read. */
export const settleClaim = (sql, seq, status) =>
  sql.one(
    `UPDATE photos SET ocrStatus = ? WHERE seq = ? AND ocrStatus = 'processing' RETURNING seq`,
    status,
    seq,
  );

export const countUnread = (sql, scope) =>
  sql.one(
    `SELECT count(*) AS count FROM photos
     WHERE ocrStatus IN ('pending', 'processing') AND ${visibleIn(scope, 'photos')}`,
  );
