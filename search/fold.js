// Folded text is lower case and without accents, and all its separators are ASCII, so the
// patterns that read it need no Unicode tables.

const BEYOND_ASCII = /[\ud800-\udbff][\udc00-\udfff]|[\x80-\uffff]/g;
const LETTER_OR_DIGIT = /[\p{L}\p{N}\p{M}]/u;
// Accents, Hebrew and Arabic vowel points, variation selectors and skin tones.
const IGNORED =
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670\ufe00-\ufe0f\u{1f3fb}-\u{1f3ff}\u{e0000}-\u{e01ef}]/gu;
// Thai, Lao, Tibetan, Burmese, Khmer, kana and Han put no spaces between words.
const UNSPACED =
  /[\u0e00-\u109f\u1780-\u17ff\u3005-\u31ff\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{3ffff}]/u;
const EMOJI = /[\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff\u{1f000}-\u{1faff}]/u;

// What Unicode's own decomposition leaves alone.
const PLAIN_FORMS = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  '\u02bb': "'",
  '\u02bc': "'",
  '\u00ad': '-',
  '\u2010': '-',
};

/** Parts two words for good, where other punctuation lets them be found as one. */
export const WORD_BREAK = '|';

function plainForm(character) {
  if (character in PLAIN_FORMS) return PLAIN_FORMS[character];
  // A space here comes from taking apart a lone accent, as in O´Brien.
  if (character < '\x80') return character === ' ' ? "'" : character;
  const isLetter = LETTER_OR_DIGIT.test(character);
  const standsAlone = (isLetter ? UNSPACED : EMOJI).test(character);
  if (standsAlone) return WORD_BREAK + character + WORD_BREAK;
  return isLetter ? character : "'";
}

function foldAnew(character) {
  if (character !== '\ufeff' && /[\s\x85]/.test(character)) return ' ';
  const bare = character.normalize('NFKD').replace(IGNORED, '');
  // The trip through capitals turns ß into ss, ı into i and ς into σ.
  const caseless = Array.from(bare, (part) => part.toLowerCase().toUpperCase().toLowerCase());
  return Array.from(caseless.join(''), plainForm).join('');
}

const foldedCharacters = new Map();

function foldCharacter(character) {
  if (!foldedCharacters.has(character)) foldedCharacters.set(character, foldAnew(character));
  return foldedCharacters.get(character);
}

export const fold = (text) => text.replace(BEYOND_ASCII, foldCharacter).toLowerCase();

/**
 * Takes `[start, end]` ranges of `fold(text)`, in order, to the ranges of `text` that they came
 * from. These cover whole characters, with their accents.
 */
export function unfoldRanges(text, ranges) {
  const characters = new RegExp(BEYOND_ASCII);
  let next = characters.exec(text);
  let shift = 0;

  function unfold(offset, isEnd) {
    let reach = offset;
    for (; next && next.index + shift <= reach; next = characters.exec(text)) {
      const start = next.index + shift;
      const end = start + foldCharacter(next[0]).length;
      if (reach < end && (!isEnd || reach === start)) return next.index;
      reach = Math.max(reach, end);
      shift += end - start - next[0].length;
    }
    return reach - shift;
  }

  return ranges.map(([start, end]) => [unfold(start, false), unfold(end, true)]);
}
