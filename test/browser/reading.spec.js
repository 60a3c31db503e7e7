import { AWKWARD_PICTURES } from '../pictures/text-awkward';
import { expect, test } from './app';
import { sample } from './pictures';

const drawn = async ({ file, draw }) => ({ name: file, buffer: await draw() });

test('long, turned, transparent and half-Cyrillic pictures are found by their words', async ({
  app,
}) => {
  test.slow();
  await app.importFiles(await Promise.all(AWKWARD_PICTURES.map(drawn)));
  await app.waitForReading(600_000);
  for (const { file, words } of AWKWARD_PICTURES) {
    await app.search(words);
    await expect(app.results, file).toHaveCount(1);
  }

  await app.search('residents');
  await app.results.click();
  await expect(app.text(/^Dear residents,\s+the elevator is closed until Friday\.$/)).toBeVisible();
});

test('a receipt keeps each price beside its item', async ({ app }) => {
  await app.importFiles([sample('receipt.jpg')]);
  await app.waitForReading();
  await app.tiles.click();
  await expect(app.text(/Sourdough loaf 4\.20\nOat milk 1\.95\n/)).toBeVisible();
});

for (const file of ['text.worker.js', 'text-runtime.wasm']) {
  test(`reading recovers when ${file} arrives broken once`, async ({ app, context }) => {
    let requests = 0;
    await context.route(`**/engines/${file}`, (route) =>
      ++requests === 1 ? route.fulfill({ body: 'broken' }) : route.continue(),
    );
    await app.importFiles([sample('bakery-open.jpg')]);
    await app.waitForReading();
    await app.search('bakery');
    await expect(app.results).toHaveCount(1);
    expect(requests).toBe(2);
  });
}
