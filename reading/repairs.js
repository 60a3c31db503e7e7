// Mends what the engines are known to get wrong, where that would hide a word from search.

// ß arrives as B. It follows only a few German stems, which keeps "MacBook" and "eBay" safe.
const STEMS =
  'stra gro grö gru grü fu fü wei hei rei flei schlo schlie flie gie genie spa su sü sto blo drau gema gemä';
const WORD_STARTS = 'au ma mä mu da';
const eitherCase = (stems) =>
  stems.replace(/(^| )(.)/g, (_, gap, first) => `${gap && '|'}[${first}${first.toUpperCase()}]`);
const SHARP_S = new RegExp(
  `(${eitherCase(STEMS)}|\\b(?:${eitherCase(WORD_STARTS)}))B(?![A-Z\\douy])`,
  'g',
);
const WIDE_FORMS = /[\uff01-\uff5e]/g;

const narrow = (sign) => String.fromCharCode(sign.charCodeAt(0) - 0xfee0);

export const repair = (text) =>
  text
    .replace(WIDE_FORMS, narrow)
    .replace(/([a-zäöü])β/g, '$1ß')
    .replace(SHARP_S, '$1ß');
