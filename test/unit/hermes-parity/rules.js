import { closedByAbsence } from '../../../lock/absence';
import { afterFailure, correctedEnd, NO_FAILURES, secondsBlocked } from '../../../lock/lockout';
import { Refusal } from '../../../photos/failures';
import { cleanLink } from '../../../photos/links';
import { latinOnly } from '../../../reading/latin-only';
import { fold } from '../../../search/fold';
import { parseQuery } from '../../../search/query';
import searchText from '../search/hermes-entry';

const NOW = Date.UTC(2027, 0, 1);

function tryLink(typed) {
  try {
    return { link: cleanLink(typed) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.message };
    throw error;
  }
}

function failRepeatedly(count) {
  let counters = NO_FAILURES;
  return Array.from({ length: count }, () => {
    counters = afterFailure(counters, NOW);
    return {
      seconds: secondsBlocked(counters, NOW + 1),
      endAfterRewind: correctedEnd(counters, NOW - 1e9),
    };
  });
}

export default ({ characters, searches, links, failures, absences, pictures }) => ({
  folded: characters.map(fold),
  tokens: searches.map(([, query]) => parseQuery(query)),
  found: searchText(searches),
  links: links.map(tryLink),
  lockouts: failRepeatedly(failures),
  closed: absences.map((ms) => closedByAbsence({ since: NOW, isErrand: false }, 60, NOW + ms)),
  latin: pictures.map((lines) => latinOnly(lines.map((text) => ({ text })))),
});
