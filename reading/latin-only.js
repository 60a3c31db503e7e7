// Engines made for Latin text read other scripts as look-alikes: ПЕКАРНЯ arrives as "NEKAPHA".
// So each word is weighed by its letters, and doubtful words go the way of their neighbours.
import { sum, weighWords } from './words';

// Below this confidence a line is grass or brickwork, and says nothing either way.
const NOISE = 0.5;
// The rest are amounts of evidence, as words.js measures it.
const SWITCH_IN_LINE = 4;
const SWITCH_BETWEEN_LINES = 1;
const BENEFIT_OF_DOUBT = 1.5;
const LEAST_FOREIGN = 2;
const LEAST_LATIN_AMONG_FOREIGN = 4;
// Foreign-looking words below this share of the Latin evidence are misreadings and codes.
const LEAST_FOREIGN_SHARE = 0.1;

const evidenceIn = (words) => sum(words.map((word) => word.evidence));
const isNumber = ({ parts }) => /^\d{2,}$/.test(parts.join(''));

/** Whether each word is Latin, in the split that fits the evidence best (Viterbi, two states). */
function splitByScript(words) {
  const switchAfter = (index) => {
    if (index === words.length - 1) return 0;
    return words[index].line === words[index + 1].line ? SWITCH_IN_LINE : SWITCH_BETWEEN_LINES;
  };
  // How much better the words so far are explained by ending in Latin than by ending in foreign.
  let carried = 0;
  const leads = words.map(({ evidence }, index) => {
    const lead = carried + evidence;
    carried = Math.max(-switchAfter(index), Math.min(switchAfter(index), lead));
    return lead;
  });
  const isLatin = [];
  for (let index = words.length - 1; index >= 0; index--) {
    const isDecided = Math.abs(leads[index]) >= switchAfter(index);
    isLatin[index] = isDecided ? leads[index] >= 0 : isLatin[index + 1];
  }
  return isLatin;
}

function latinWords(words) {
  const isLatin = splitByScript(words);
  const latin = evidenceIn(words.filter((_, index) => isLatin[index]));
  const foreign = latin - evidenceIn(words);

  const hasForeign = foreign >= Math.max(LEAST_FOREIGN, LEAST_FOREIGN_SHARE * latin);
  if (!hasForeign) return latin + BENEFIT_OF_DOUBT > foreign ? words : [];
  if (latin < Math.min(LEAST_LATIN_AMONG_FOREIGN, foreign)) return [];
  // In a picture with both scripts, numbers are worth finding whichever they stand beside.
  return words.filter((word, index) => isLatin[index] || isNumber(word));
}

/** The lines `{ text, confidence? }` of one picture, less everything that is not Latin script. */
export function latinOnly(lines) {
  const words = lines
    .filter(({ confidence = 1 }) => confidence >= NOISE)
    .flatMap((line) => weighWords(line).map((word) => ({ ...word, line })));
  const kept = latinWords(words).filter((word) => word.text);
  if (!kept.some(({ parts }) => parts.some((part) => part.length > 1))) return [];

  const byLine = new Map(kept.map(({ line }) => [line, []]));
  for (const word of kept) byLine.get(word.line).push(word);
  return [...byLine]
    .filter(([, inLine]) => inLine.some(({ parts }) => parts.length > 0))
    .map(([line, inLine]) => ({ ...line, text: inLine.map(({ text }) => text).join(' ') }));
}
