// A browser cannot see the device's gallery.
export const screenshotAccess = async () => 'unavailable';

export const requestScreenshotAccess = screenshotAccess;

export const listScreenshots = async () => [];
