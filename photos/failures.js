import { freeBytes } from '../device/files';

const NOT_ENOUGH_SPACE = 'Not enough space';

// Kept free so that the database can still record a deletion.
const RESERVED_BYTES = 8 * 2 ** 20;
const FULL_DISK = /ENOSPC|disk is full|quota|no space/i;

/** An error whose message is written for the user. */
export class Refusal extends Error {}

export async function requireSpace(bytes) {
  if ((await freeBytes()) < bytes + RESERVED_BYTES) throw new Refusal(NOT_ENOUGH_SPACE);
}

/** No system has a code for a full disk, and iOS translates its message. */
export async function explainFailure(error, otherwise = `Something went wrong: ${error.message}`) {
  if (error instanceof Refusal) return error.message;
  const isFull =
    FULL_DISK.test(`${error.name} ${error.message}`) || (await freeBytes()) < RESERVED_BYTES;
  return isFull ? NOT_ENOUGH_SPACE : otherwise;
}
