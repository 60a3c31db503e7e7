export function coverInAppSwitcher() {}
