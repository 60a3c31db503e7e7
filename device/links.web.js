// expo-linking would replace the app with the linked page, and a page cannot open settings.
export async function openLink(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export async function openSystemSettings() {}
