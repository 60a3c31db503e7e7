/** A phone has no address bar, and no link opens the app. */
export const LINKING = undefined;
