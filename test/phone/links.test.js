// Here rather than among the unit tests, so that `URL` is the phone's.
import * as fc from 'fast-check';
import { Refusal } from '../../photos/failures';
import { cleanLink } from '../../photos/links';

test.each([
  ['example.org', 'https://example.org'],
  ['  example.org/a?b=1#c\n', 'https://example.org/a?b=1#c'],
  ['example.org:8080', 'https://example.org:8080'],
  ['localhost:3000/x', 'https://localhost:3000/x'],
  ['//example.org', 'https://example.org'],
  ['<https://example.org>', 'https://example.org'],
  ['\u200bhttp://example.org', 'http://example.org'],
  ['HTTPS://Example.org', 'HTTPS://Example.org'],
  ['http://nas/photos', 'http://nas/photos'],
  ['bücher.example/größe', 'https://bücher.example/größe'],
  ['example.org/@someone', 'https://example.org/@someone'],
  [' ', null],
])('%j is stored as %j', (typed, stored) => {
  expect(cleanLink(typed)).toBe(stored);
});

test.each([
  ['javascript:alert(1)', 'http:// or https://'],
  ['mailto:a@example.org', 'http:// or https://'],
  ['tel:5550100', 'http:// or https://'],
  ['file:///etc/hosts', 'http:// or https://'],
  ['https:/example.org', 'http:// or https://'],
  ['a@example.org', 'email address'],
  ['https://mailto:a@b.c', 'user name'],
  ['two words', 'spaces'],
  ['warranty', 'web address'],
  ['12345', 'web address'],
  ['example..org', 'web address'],
  [`example.org/${'a'.repeat(2048)}`, '2,048 characters'],
])('%j is refused', (typed, cause) => {
  expect(() => cleanLink(typed)).toThrow(cause);
});

test('whatever is typed is refused, or becomes a web link that is stored unchanged next time', () => {
  const piece = fc.oneof(
    fc.constantFrom('http://', 'https://', 'a.org', ':', '/', '@', '80', 'data:'),
    fc.string({ maxLength: 3 }),
  );
  const property = fc.property(fc.array(piece, { maxLength: 5 }), (pieces) => {
    let link;
    try {
      link = cleanLink(pieces.join(''));
    } catch (error) {
      return error instanceof Refusal;
    }
    return link === null || (/^https?:$/.test(new URL(link).protocol) && cleanLink(link) === link);
  });
  fc.assert(property, { seed: 11, numRuns: 2000 });
});
