import { findPhotos } from '../search/find';
import { tidy } from './typed-text';

const KEPT = 10;

export async function rememberSearch(library, typed) {
  const query = tidy(typed);
  if (query === '') return;
  const others = library.settings.recentSearches.filter(
    (recent) => recent.toLowerCase() !== query.toLowerCase(),
  );
  await library.saveSettings({ recentSearches: [query, ...others].slice(0, KEPT) });
}

export const clearSearches = (library) => library.saveSettings({ recentSearches: [] });

/** A past search for a photo that is now locked would give its words away. */
export async function forgetSearchesForLocked(library) {
  const recentSearches = [];
  for (const query of library.settings.recentSearches) {
    const { items } = await findPhotos(library.database, { query, locked: true });
    if (items.length === 0) recentSearches.push(query);
  }
  await library.saveSettings({ recentSearches });
}
