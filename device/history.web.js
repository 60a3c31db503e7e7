// A browser's back button should close the open screen, not the app. Every screen keeps the same
// address, so that no tag, query or photo enters the browser's history.
export const LINKING = {
  getPathFromState: () => location.pathname + location.search,
  getStateFromPath: () => ({ routes: [{ name: 'Tabs' }] }),
};
