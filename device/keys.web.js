// A browser has a keyboard where Android has a back button: Escape stands for 'Back'.
const KEEPS_ITS_KEYS = 'input, textarea, [aria-modal]';

export function listenForKeys(handle) {
  function onKeyDown(event) {
    const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
    if (isShortcut || event.defaultPrevented || event.target.closest(KEEPS_ITS_KEYS)) return;
    if (handle(event.key === 'Escape' ? 'Back' : event.key)) event.preventDefault();
  }
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
}
