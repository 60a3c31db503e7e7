/** A page has no say in the previews that a browser shows of its tabs. */
export async function coverInAppSwitcher() {}
