import { expect, test } from './app';
import { plainPictures } from './pictures';

async function openFirstOf(app, count) {
  await app.importFiles(await plainPictures(count));
  await app.tiles.first().click();
  await expect(app.text(`1 of ${count}`)).toBeVisible();
}

const shownWidth = async (page) =>
  (await page.getByTestId('zoom-view').locator('img').boundingBox()).width;

async function drag(page, from, to) {
  await page.getByTestId('zoom-view').hover({ position: { x: from, y: 193 } });
  await page.mouse.down();
  await page.mouse.move(to, 250, { steps: 8 });
  await page.mouse.up();
}

test('swiping and the arrow keys move within the list', async ({ app, page }) => {
  await openFirstOf(app, 3);
  await drag(page, 300, 100);
  await expect(app.text('2 of 3')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(app.text('3 of 3')).toBeVisible();
  await expect(app.button('Next photo')).toHaveCount(0);
  await drag(page, 100, 300);
  await expect(app.text('2 of 3')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms, and a drag then moves the picture instead of swiping', async ({
    app,
    page,
  }) => {
    await openFirstOf(app, 2);
    const fitted = await shownWidth(page);
    const browser = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) =>
      browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    const fingers = (gap) => [-gap, gap].map((offset, id) => ({ id, x: 195 + offset, y: 250 }));
    await touch('touchStart', fingers(30));
    for (let gap = 35; gap <= 150; gap += 5) await touch('touchMove', fingers(gap));
    await touch('touchEnd', []);
    await expect.poll(() => shownWidth(page)).toBeGreaterThan(fitted * 2);

    await drag(page, 300, 100);
    await expect(app.text('1 of 2')).toBeVisible();
    await page.mouse.dblclick(195, 250);
    await expect.poll(() => shownWidth(page)).toBeCloseTo(fitted, 0);
  });
});

test('deleting moves to the neighbour, and leaves after the last', async ({ app }) => {
  await openFirstOf(app, 2);
  await app.press('Delete');
  await app.confirm('Delete');
  await expect(app.text('1 of 1')).toBeVisible();
  await app.press('Delete');
  await app.confirm('Delete');
  await expect(app.text('No photos yet')).toBeVisible();
});

test('a refused link and an unsaved note stay in their fields', async ({ app, page }) => {
  await openFirstOf(app, 1);
  await app.press('Edit link');
  await app.field('Link').fill('javascript:alert(1)');
  await app.press('Save');
  await expect(app.text('A link must start with http:// or https://')).toBeVisible();
  await app.press('Cancel');
  await app.confirm('Discard');

  await app.press('Edit note');
  await app.field('Note').fill('half a thought');
  await page.keyboard.press('Escape');
  await app.press('Keep editing');
  await expect(app.field('Note')).toHaveValue('half a thought');
});

test('a link opens in a new tab, and the app stays', async ({ app, page, site }) => {
  await openFirstOf(app, 1);
  await app.edit('Link', `${site.url}metadata.json`);
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link').click();
  await expect(await opened).toHaveURL(`${site.url}metadata.json`);
  await expect(app.text('1 of 1')).toBeVisible();
});
