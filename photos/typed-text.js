import { Refusal } from './failures';

/** Drops control characters, which paste can bring along and SQLite cannot all hold. */
export const tidy = (typed) =>
  typed
    .replace(/\r\n?/g, '\n')
    .replace(/[\0-\x08\x0b\x0c\x0e-\x1f\x7f\u200b\u2060\ufeff]/g, '')
    .trim();

export function requireAtMost(limit, text, what) {
  const length = [...text].length;
  if (length <= limit) return text;
  const [allowed, given] = [limit, length].map((number) => number.toLocaleString('en'));
  throw new Refusal(`${what} can have ${allowed} characters, and this one has ${given}`);
}
