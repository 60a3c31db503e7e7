import { saveSearchCopies, selectSourceTexts } from '../storage/search-copies';
import { restoreMisread, searchCopy } from './words';

/** The normalised copies of a `photoTexts` row. */
export function searchCopies({ note, link, ocrText }) {
  const readings = [...new Set([ocrText, restoreMisread(ocrText)])];
  return {
    note: searchCopy(note),
    link: searchCopy(link ?? ''),
    text: readings.map(searchCopy).join(' '),
  };
}

/** Call inside the transaction that changed a photo's texts. Deleting a photo needs no call. */
export async function indexPhoto(sql, seq) {
  const texts = await selectSourceTexts(sql, seq);
  if (texts) await saveSearchCopies(sql, [{ seq, ...searchCopies(texts) }]);
}
