const BLANK = 0;
// The recogniser learnt mostly from Chinese, which has no spaces, so it underrates them.
const LEAST_SPACE_CHANCE = 0.05;

function likeliest(chances) {
  let best = BLANK;
  for (let index = 1; index < chances.length; index++) {
    if (chances[index] > chances[best]) best = index;
  }
  return best;
}

/** Turns the recogniser's chances for each symbol at each step along a line into its text. */
export function spell(output, alphabet) {
  const space = alphabet.length - 1;
  const certainties = [];
  let text = '';
  let previous = BLANK;
  for (let start = 0; start < output.length; start += alphabet.length) {
    const chances = output.subarray(start, start + alphabet.length);
    let symbol = likeliest(chances);
    if (symbol === BLANK && chances[space] > LEAST_SPACE_CHANCE) symbol = space;
    if (symbol !== previous) text += alphabet[symbol];
    if (symbol !== BLANK && symbol !== space) {
      const earlier = symbol === previous ? certainties.pop() : 0;
      certainties.push(Math.max(earlier, chances[symbol]));
    }
    previous = symbol;
  }
  return {
    text: text.replace(/ +/g, ' ').trim(),
    confidence: certainties.reduce((sum, each) => sum + each, 0) / (certainties.length || 1),
  };
}
