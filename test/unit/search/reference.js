import { fold } from '../../../search/fold';

// The rules of docs/search.md, with no index and no SQL. Only folding is shared with the app.

/** Each word, and whether it may be written as one with the word before it. */
function readWords(text) {
  const pieces = fold(text).split(/([a-z0-9\x80-\uffff]+)/);
  const words = [];
  for (let index = 1; index < pieces.length; index += 2) {
    const [before, gap, word] = [pieces[index - 2], pieces[index - 1], pieces[index]];
    const isDecimal = /\d$/.test(before) && /^[.,]$/.test(gap) && /^\d\d?(\D|$)/.test(word);
    const joins = index > 1 && !isDecimal && (/^-\s+$/.test(gap) || !/[\s|]/.test(gap));
    words.push({ word, joins });
  }
  return words;
}

function joinUp(words) {
  const joined = [];
  for (const { word, joins } of words) joined.push(joins ? joined.pop() + word : word);
  return joined;
}

function standsAt(words, start, wanted) {
  const inOrder = wanted.every((part, index) => {
    const word = words[start + index]?.word;
    return index === wanted.length - 1 ? word?.startsWith(part) : word === part;
  });
  let joined = words[start].word;
  for (let next = start + 1; words[next]?.joins && joined.length < 32; next++) {
    joined += words[next].word;
  }
  return inOrder || (wanted.length === 1 && joined.startsWith(wanted[0]));
}

const holds = (words, spellings) =>
  spellings.some((wanted) => words.some((_, start) => standsAt(words, start, wanted)));

function fieldsOf(photo, tags) {
  const asPrinted = photo.ocrText
    .replace(/(?<=[A-Za-zÄÖÜäöü][aeiouäöü])B(?![A-Z])/g, 'ß')
    .replace(/(?<=[A-Za-z])0{1,2}(?=[A-Za-z])/g, (zeros) => 'o'.repeat(zeros.length));
  return Object.entries({
    tag: tags.filter((tag) => photo.tagIds.includes(tag.id)).map((tag) => tag.name),
    note: [photo.note],
    link: [photo.link ?? ''],
    text: [photo.ocrText, asPrinted],
  }).map(([field, texts]) => ({ field, texts: texts.map(readWords) }));
}

const isAllowed = (photo, { locked, favourites, scans, tagId }) =>
  Boolean(photo.locked) === Boolean(locked) &&
  (!favourites || photo.favourite) &&
  (!scans || photo.source === 'scan') &&
  (!tagId || photo.tagIds.includes(tagId));

/** Returns a function from a search to all its results in order, as `{ seq, field }`. */
export function referenceSearch({ photos, tags }) {
  const newestFirst = photos
    .map((photo) => ({ ...photo, fields: fieldsOf(photo, tags) }))
    .sort((a, b) => b.seq - a.seq);

  return ({ query, ...scope }) => {
    const allowed = newestFirst.filter((photo) => isAllowed(photo, scope));
    if (query.trim() === '' && (scope.favourites || scope.scans || scope.tagId)) {
      return allowed.map(({ seq }) => ({ seq, field: undefined }));
    }
    const tokens = fold(query)
      .split(/\s+/)
      .map(readWords)
      .filter((words) => words.length > 0)
      .map((words) => [words.map(({ word }) => word), joinUp(words)]);
    if (tokens.length === 0) return [];

    return allowed
      .map(({ seq, fields }) => {
        const ranks = tokens.map((token) =>
          fields.findIndex(({ texts }) => texts.some((words) => holds(words, token))),
        );
        return { seq, fields, rank: Math.min(...ranks) };
      })
      .filter(({ rank }) => rank >= 0)
      .sort((a, b) => a.rank - b.rank)
      .map(({ seq, fields, rank }) => ({ seq, field: fields[rank].field }));
  };
}
