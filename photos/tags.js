import { newId } from '../device/crypto';
import {
  attachTags,
  deleteTagRow,
  detachTags,
  findTagByKey,
  selectTags,
  upsertTag,
} from '../storage/tags';
import { Refusal } from './failures';
import { requireAtMost, tidy } from './typed-text';

const MAX_NAME_LENGTH = 40;

export class TagExists extends Refusal {
  constructor(tagId) {
    super('Tag exists');
    this.tagId = tagId;
  }
}

function cleanName(typed) {
  const name = tidy(typed).replace(/\s+/g, ' ').normalize('NFC');
  if (name === '') throw new Refusal('Enter a name for the tag');
  return requireAtMost(MAX_NAME_LENGTH, name, 'A tag name');
}

// Going through upper case also joins ß with ss and the two Greek sigmas.
const keyOf = (name) => name.toLowerCase().toUpperCase().toLowerCase().normalize('NFKC');

export const loadTags = (library) => library.database.read(selectTags);

/** Creates a tag, or renames and recolours the one with this `id`. Returns its id. */
export async function saveTag(library, { id = newId(), name: typed, colour }) {
  const name = cleanName(typed);
  const nameKey = keyOf(name);
  await library.change('tags', async (sql) => {
    const namesake = await findTagByKey(sql, nameKey);
    if (namesake && namesake.id !== id) throw new TagExists(namesake.id);
    await upsertTag(sql, { id, name, nameKey, colour, createdAt: Date.now() });
  });
  return id;
}

export const deleteTag = (library, id) => library.change('tags', (sql) => deleteTagRow(sql, id));

export const addTags = (library, seqs, tagIds) =>
  library.change('tags', (sql) => attachTags(sql, seqs, tagIds));

export const replaceTags = (library, seq, tagIds) =>
  library.change('tags', async (sql) => {
    await detachTags(sql, seq);
    await attachTags(sql, [seq], tagIds);
  });
