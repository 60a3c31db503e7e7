// The text benchmark's own set, for when it is given no folder.
import { signPicture } from './text';
import { AWKWARD_PICTURES } from './text-awkward';
import { LETTER, RECEIPT, SAMPLES, TICKET } from './text-samples';
import { landscapePicture } from './text-scenes';

const ACCENTED = [
  'Bäckerei Müller\nHauptstraße zwölf',
  'Crêperie du marché\nFermé le lundi',
  'Panadería española\nAbierto mañana',
  'Vážení zákazníci\nDěkujeme za nákup',
];
const NON_LATIN = [
  'Книжный магазин',
  'ВХОД СО ДВОРА',
  'Свежие овощи\nи фрукты',
  'Обережно, сходинка',
  'Καλώς ήρθατε',
  'ΕΞΟΔΟΣ ΚΙΝΔΥΝΟΥ',
];

const sample = (kind, file, texts) => ({ kind, file, draw: SAMPLES[file], words: texts.flat(2) });
const signs = (kind, texts) =>
  texts.map((text, index) => ({
    kind,
    file: `${kind}-${index}.png`,
    draw: () => signPicture(text),
    words: [text],
  }));

/** Entries like those of a set's truth.json, each with a `draw` function in place of a file. */
export const GENERATED_TEXT_SET = [
  sample('sign', 'bakery-open.jpg', ['BAKERY OPEN']),
  ...AWKWARD_PICTURES.map(({ words, ...picture }) => ({
    ...picture,
    kind: 'sign',
    words: [words],
  })),
  sample('receipt', 'receipt.jpg', RECEIPT),
  sample('page', 'page-on-table.jpg', LETTER),
  sample('screenshot', 'ticket-screenshot.png', TICKET),
  ...signs('accented', ACCENTED),
  sample('non-latin', 'cyrillic-sign.jpg', []),
  ...signs('non-latin', NON_LATIN),
  ...[1, 2, 3, 4].map((seed) => ({
    kind: 'none',
    file: `landscape-${seed}.png`,
    draw: () => landscapePicture(seed),
    words: [],
  })),
];
