// Turns the picture of one line into text. The text worker runs a few of these side by side.
import { expose } from 'comlink';
import { loadNetwork } from './text/network';
import { spell } from './text/spell';

let recognise;
let language;

expose({
  async load({ runtime, recogniser, letters, wordLists }) {
    recognise = await loadNetwork(runtime, recogniser);
    language = {
      alphabet: ['', ...letters.trimEnd().split(/\r?\n/), ' '],
      knownWords: new Set(wordLists.flatMap((list) => JSON.parse(list))),
    };
  },
  read: async (line) => spell(await recognise(line), language),
});
