import { indexPhoto } from '../search/indexing';
import { updateFlag, updateTexts } from '../storage/photos';
import { cleanLink } from './links';
import { requireAtMost, tidy } from './typed-text';

const MAX_NOTE_LENGTH = 2000;

const saveTexts = (library, seq, texts) =>
  library.change('text', async (sql) => {
    await updateTexts(sql, seq, texts);
    await indexPhoto(sql, seq);
  });

export const saveNote = async (library, seq, typed) =>
  saveTexts(library, seq, { note: requireAtMost(MAX_NOTE_LENGTH, tidy(typed), 'A note') });

export const saveLink = async (library, seq, typed) =>
  saveTexts(library, seq, { link: cleanLink(typed) });

export const setFavourite = (library, seq, isFavourite) =>
  library.change('favourites', (sql) => updateFlag(sql, seq, 'favourite', isFavourite));
