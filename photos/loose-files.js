import { removeStored } from '../device/files';
import { unmarkLoose } from '../storage/loose-files';

/** Never fails: whatever cannot go now stays listed, and goes at the next launch. */
export async function clearLooseFiles(library, names) {
  if (names.length === 0) return;
  await removeStored(names)
    .then(() => library.database.write((sql) => unmarkLoose(sql, names)))
    .catch(() => {});
}
