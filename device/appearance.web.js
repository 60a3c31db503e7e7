// A browser has no splash: index.html paints the remembered scheme before the app has loaded.
export function revealApp() {}

export function applyAppearance({ choice }) {
  document.documentElement.dataset.theme = choice;
  localStorage.setItem('photo-organizer.theme', choice);
}
