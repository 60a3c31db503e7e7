import { Refusal } from './failures';
import { requireAtMost, tidy } from './typed-text';

const MAX_LENGTH = 2048;
const WEB_SCHEME = /^https?:\/\/[^/\\]/i;
const ANY_SCHEME = /^[a-z][a-z\d+.-]*:/i;
const HOST_AND_PORT = /^([^:/]+\.[^:/]+|localhost):\d+([/?#]|$)/i;
const NAMED_HOST = /^([^.]+(\.[^.]+)+\.?|localhost|\[.+\])$/;
const NOT_AN_ADDRESS = 'Enter a web address, such as example.org';

function parse(link) {
  try {
    return new URL(link);
  } catch {
    throw new Refusal(NOT_AN_ADDRESS);
  }
}

/** The link to store for what was typed, or null for nothing. `URL` would add a slash. */
export function cleanLink(typed) {
  const text = tidy(typed).replace(/^[<"“](.*)[>"”]$/, '$1');
  if (text === '') return null;
  if (/\s/.test(text)) throw new Refusal('A link cannot contain spaces');

  const hasScheme = ANY_SCHEME.test(text) && !HOST_AND_PORT.test(text);
  if (hasScheme && !WEB_SCHEME.test(text)) {
    throw new Refusal('A link must start with http:// or https://');
  }
  const link = hasScheme ? text : `https://${text.replace(/^\/+/, '')}`;
  const { hostname, username, password } = parse(requireAtMost(MAX_LENGTH, link, 'A link'));
  if (username || password) {
    throw new Refusal('A link cannot be an email address or hold a user name');
  }
  // A bare word is a slip, unless the scheme says that it names a machine.
  if (!hasScheme && !(link.includes('.') ? NAMED_HOST : /^localhost$/).test(hostname)) {
    throw new Refusal(NOT_AN_ADDRESS);
  }
  return link;
}
