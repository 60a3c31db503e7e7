const FOREIGN = /[^\p{Script=Latin}\P{L}]/gu;

export const latinOnly = (lines) =>
  lines
    .filter(({ confidence = 1 }) => confidence > 0.7)
    .map((line) => ({ ...line, text: line.text.replace(FOREIGN, '').trim() }))
    .filter(
      ({ text }) => /[\p{L}\d]{2}/u.test(text) && !/[a-z][A-Z].*[a-z][A-Z]|bI|bl[A-Z]/.test(text),
    );
