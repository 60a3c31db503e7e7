/**
 * The one rule for which photos a list may show: locked ones inside the Locked folder, and the
 * others outside it. `table` is `photos` or `photoTags`, which mirrors the column.
 */
export const visibleIn = (scope, table) => `${table}.locked = ${scope.locked === true ? 1 : 0}`;
