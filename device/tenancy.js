/** A phone runs one copy of the app, and keeps its data without being asked. */
export async function claimStorage() {}
