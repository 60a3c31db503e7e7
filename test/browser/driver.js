import { expect } from '@playwright/test';

const READING_MS = 180_000;

/** What a user does in the browser build, for tests and benchmarks. */
export function drive(page) {
  const named = (role) => (name) => page.getByRole(role, { name, exact: true });
  const visible = (locator) => locator.filter({ visible: true });
  const app = {
    page,
    button: named('button'),
    field: named('textbox'),
    checkbox: named('checkbox'),
    radio: named('radio'),
    text: (words) => visible(page.getByText(words, { exact: typeof words === 'string' })),
    tiles: visible(page.getByTestId('photo-tile')),
    results: visible(page.getByTestId('search-result')),
    dialog: page.getByRole('dialog'),

    press: (name) => app.button(name).click(),
    confirm: async (name) => {
      await app.dialog.getByRole('button', { name, exact: true }).click();
      await expect(app.dialog).toHaveCount(0);
    },
    openTab: (name) => named('tab')(name).click(),

    /** Answers the file chooser that `button` opens, with paths or `{ name, buffer }` objects. */
    async choose(button, files) {
      const chooser = page.waitForEvent('filechooser');
      await app.press(button);
      const chosen = files.map((file) => (file.buffer ? { mimeType: 'image/png', ...file } : file));
      await (await chooser).setFiles(chosen);
    },

    /** Resolves once the notice is up and the grid has counted what was added. */
    async importFiles(files) {
      const total = app.text(/^([\d,]+ photos?|No photos yet)$/);
      const countIn = async (words) => Number((await words.textContent()).replace(/\D/g, ''));
      const before = await countIn(total);
      const notice = app.text(/^\d+ (added|already in the app|failed)/);
      await expect(page.getByRole('status').filter({ has: notice })).toHaveCount(0);
      await app.choose('Import', files);
      await expect(notice).toBeVisible({ timeout: READING_MS });
      const [, added = 0] = /(\d+) added/.exec(await notice.textContent()) ?? [];
      await expect.poll(() => countIn(total)).toBe(before + Number(added));
    },

    async waitForReading(timeout = READING_MS) {
      // The count is loaded just after the screen is, so a first look could come too early.
      await page.waitForTimeout(500);
      await expect(page.getByTestId('reading-status')).toHaveCount(0, { timeout });
    },

    /** Types the query and waits until the list answers it. */
    async search(query) {
      await app.openTab('Search');
      await app.field('Search photos').fill('');
      await expect(app.text(/^(Recent searches|Find a photo by its words)$/)).toBeVisible();
      await app.field('Search photos').fill(query);
      await expect(app.results.first().or(app.text('No photos match'))).toBeVisible();
    },

    async select(...indexes) {
      await app.tiles.nth(indexes[0]).click({ delay: 700 });
      for (const index of indexes.slice(1)) await app.tiles.nth(index).click();
      await expect(app.text(`${indexes.length} selected`)).toBeVisible();
    },

    async tagSelection(name) {
      await app.press('Tag');
      await app.field('New tag').fill(name);
      await app.confirm('Save');
    },

    async edit(what, text) {
      await app.press(`Edit ${what.toLowerCase()}`);
      await app.field(what).fill(text);
      await app.confirm('Save');
    },

    async enterCode(code) {
      for (const digit of code) await app.press(digit);
    },

    async choosePasscode(code) {
      await app.enterCode(code);
      if (code.length < 6) await app.press('Continue');
      await expect(app.text('Repeat the passcode')).toBeVisible();
      await app.enterCode(code);
      await expect(app.text('Repeat the passcode')).toHaveCount(0);
    },

    /** The names of the files in the app's private folder. */
    storedFiles: () =>
      page.evaluate(async () => {
        const root = await navigator.storage.getDirectory();
        return Array.fromAsync((await root.getDirectoryHandle('photos', { create: true })).keys());
      }),

    /** Hides or shows the tab, as switching to another app would. */
    setAway: (isAway) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        isAway ? 'hidden' : 'visible',
      ),
  };
  return app;
}
