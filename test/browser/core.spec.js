import { expect, test } from './app';
import { plainPictures, sample } from './pictures';

test('check 1: a fresh install shows the empty states', async ({ app }) => {
  await expect(app.text('No photos yet')).toBeVisible();
  await expect(app.button('Import')).toBeVisible();
  await expect(app.button('Scan')).toBeVisible();
  await app.openTab('Explore');
  await expect(app.text('Create a tag to group your photos')).toBeVisible();
  await expect(app.button(/^Favourites/)).toHaveCount(0);
});

test('check 2: an imported sign is found by its words, after a reload too', async ({
  app,
  page,
}) => {
  await app.importFiles(['landscape.jpg', 'bakery-open.jpg', 'receipt.jpg'].map(sample));
  await expect(app.tiles.locator('img')).toHaveCount(3);
  await app.waitForReading();
  await page.reload();
  await app.search('bakery');
  await expect(app.results).toHaveCount(1);
  await expect(app.results).toContainText('BAKERY OPEN');
  await expect(app.results.getByTestId('highlight')).toHaveText('BAKERY');
  await expect(app.results.locator('img')).toHaveJSProperty('naturalWidth', 384);
});

test('check 3: a photo with only Cyrillic text has none', async ({ app }) => {
  await app.importFiles([sample('cyrillic-sign.jpg')]);
  await app.tiles.click();
  await expect(app.text('No text found')).toBeVisible({ timeout: 120_000 });
});

async function tagThreeOfFive(app) {
  await app.importFiles(await plainPictures(5));
  await app.select(0, 2, 3);
  await app.tagSelection('Receipts');
  await app.openTab('Explore');
}

test('check 4: a new tag on three selected photos shows in Explore', async ({ app }) => {
  await tagThreeOfFive(app);
  await app.press('Receipts, 3 photos');
  await expect(app.tiles).toHaveCount(3);
});

test('check 5: deleting a tag keeps its photos', async ({ app }) => {
  await tagThreeOfFive(app);
  await expect(app.button('Untagged, 2 photos')).toBeVisible();
  await app.press('Edit tag Receipts');
  await app.press('Delete tag');
  await app.confirm('Delete');
  await expect(app.button('Untagged, 5 photos')).toBeVisible();
  await app.openTab('Library');
  await expect(app.tiles).toHaveCount(5);
});

test('check 6: a note is searchable, and a link gets its scheme', async ({ app, page }) => {
  await app.importFiles(await plainPictures(1));
  await app.tiles.click();
  await app.edit('Note', 'warranty till march');
  await app.edit('Link', 'example.org');
  await expect(page.getByRole('link')).toHaveText('https://example.org');
  await app.press('Back');
  await app.search('warranty');
  await expect(app.results).toContainText('warranty till march');
});

test('a tag is created, refused as a duplicate, renamed and recoloured', async ({ app, page }) => {
  await app.openTab('Explore');
  await app.press('New tag');
  await app.field('Tag name').fill('Été');
  await app.confirm('Save');
  await app.press('New tag');
  await app.field('Tag name').fill(' été');
  await page.keyboard.press('Enter');
  await expect(app.text('Tag exists')).toBeVisible();
  await app.press('Cancel');
  await app.confirm('Discard');

  await app.press('Edit tag Été');
  await app.field('Tag name').fill('<b>Summer</b>');
  await app.radio('Teal').click();
  await app.confirm('Save');
  await app.press('Edit tag <b>Summer</b>');
  await expect(app.radio('Teal')).toBeChecked();
});

test('chips narrow a search, and a search is recent once it was used', async ({ app, page }) => {
  await app.importFiles(await plainPictures(2));
  await app.select(0, 1);
  await app.tagSelection('Trips');
  await app.search('tri');
  await expect(app.results).toHaveCount(2);
  await app.results.first().click();
  await app.checkbox('Favourite').click();
  await app.press('Back');
  await app.checkbox('Favourites').click();
  await expect(app.results).toHaveCount(1);
  await app.checkbox('Favourites').click();

  await app.search('"% * _');
  await expect(app.text(/non-Latin scripts/)).toBeVisible();
  await app.press('Clear text');
  await expect(page.getByTestId('recent-search')).toHaveText([/tri$/]);
  await app.press('Clear recent searches');
  await expect(page.getByTestId('recent-search')).toHaveCount(0);
});

test('a long list of results pages in, and swiping goes on past its first page', async ({
  app,
  page,
}) => {
  await app.setAway(true);
  await app.importFiles(await plainPictures(65));
  await app.press('Select');
  await app.press('Select all');
  await app.tagSelection('Many');
  await app.search('many');
  await app.results.first().click();
  await expect(app.text('1 of 60+')).toBeVisible();
  for (let step = 1; step < 65; step++) {
    await expect(app.text(new RegExp(`^${step} of `))).toBeVisible();
    await expect(app.button('Next photo')).toBeVisible();
    await page.keyboard.press('ArrowRight');
  }
  await expect(app.text('65 of 65')).toBeVisible();
});

test('deleting asks first, shows progress above 50, and removes the files', async ({
  app,
  page,
}) => {
  await app.setAway(true);
  await app.importFiles(await plainPictures(52));
  await app.select(0);
  await app.press('Delete');
  await app.confirm('Cancel');
  expect(await app.storedFiles()).toHaveLength(104);

  await app.press('Select all');
  await app.press('Delete');
  await page.evaluate(() => {
    const look = () =>
      (window.progress ??= document.querySelector('[aria-label^="Deleted"]')?.ariaLabel);
    new MutationObserver(look).observe(document.body, { childList: true, subtree: true });
  });
  await app.confirm('Delete');
  expect(await page.evaluate(() => window.progress)).toMatch(/^Deleted \d+ of 52$/);
  await expect(app.text('No photos yet')).toBeVisible();
  expect(await app.storedFiles()).toEqual([]);
});

test('a photo finishing its reading does not reload the grid', async ({ app, page }) => {
  await app.setAway(true);
  await app.importFiles([sample('bakery-open.jpg'), sample('landscape.jpg')]);
  await expect(app.tiles.locator('img')).toHaveCount(2);
  await expect(app.text('Reading text… 2 left')).toBeVisible();
  const sources = () => app.tiles.locator('img').evaluateAll((all) => all.map((img) => img.src));
  const before = await sources();
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    window.statements = [];
    Worker.prototype.postMessage = function (...args) {
      window.statements.push(args[0].data?.source);
      postMessage.apply(this, args);
    };
  });
  await app.setAway(false);
  await app.waitForReading();
  const statements = (await page.evaluate(() => window.statements)).join('\n');
  expect(statements).toContain('ocrText');
  expect(statements).not.toMatch(/thumbName|json_group_array\(seq\)/);
  expect(await sources()).toEqual(before);
});

test('the grid keeps its place across a photo and another tab', async ({ app, page }) => {
  await app.setAway(true);
  await app.importFiles(await plainPictures(30));
  const grid = page.getByTestId('photo-grid');
  await grid.evaluate((list) => (list.scrollTop = 500));
  await page.mouse.click(60, 400);
  await app.press('Back');
  await app.openTab('Explore');
  await app.openTab('Library');
  await expect(grid).toHaveJSProperty('scrollTop', 500);
  await expect(app.tiles.locator('img')).toHaveCount(30);
});

test('an import shifts the tiles without reloading their pictures', async ({ app }) => {
  const [newest, ...older] = await plainPictures(7);
  const sources = () => app.tiles.locator('img').evaluateAll((all) => all.map((img) => img.src));
  await app.importFiles(older);
  await expect(app.tiles.locator('img')).toHaveCount(6);
  const before = await sources();
  await app.importFiles([newest]);
  await expect(app.tiles.locator('img')).toHaveCount(7);
  expect((await sources()).slice(1)).toEqual(before);
});
