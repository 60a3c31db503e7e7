import { expect, test } from './app';
import { plainPictures, sample } from './pictures';

const lockSwitch = (page) => page.getByRole('switch', { name: 'Passcode lock' });

async function turnLockOn(app, code = '1234') {
  await app.press('Settings');
  await lockSwitch(app.page).click();
  await app.choosePasscode(code);
  await expect(lockSwitch(app.page)).toBeChecked();
}

test('check 9: a locked photo is found only in the folder, behind the passcode', async ({
  app,
  page,
}) => {
  await app.importFiles([sample('bakery-open.jpg')]);
  await app.waitForReading();
  await app.search('bakery');
  await app.results.click();
  await app.press('Lock');
  await app.choosePasscode('1234');
  await expect(app.text(/An original in your gallery stays there/)).toBeVisible();
  await expect(app.text('No photos match')).toBeVisible();
  await app.search('bakery');
  await expect(app.results).toHaveCount(0);

  await app.openTab('Library');
  await expect(app.text('No photos yet')).toBeVisible();
  await app.press('Locked folder');
  await app.enterCode('4321');
  await expect(app.text('Wrong passcode')).toBeVisible();
  await expect(page.getByTestId('photo-tile')).toHaveCount(0);
  await app.enterCode('1234');
  await expect(app.tiles).toHaveCount(1);
  await app.field('Search locked photos').fill('open');
  await page.keyboard.press('Enter');
  await expect(app.results).toHaveCount(1);

  await app.press('Back');
  await app.press('Locked folder');
  await expect(app.text('Enter passcode')).toBeVisible();
  await app.press('Back');
  await app.openTab('Search');
  await app.press('Clear text');
  await expect(app.text('Find a photo by its words')).toBeVisible();
});

test('check 10: five wrong codes block input for 30 s, across a reload', async ({ app, page }) => {
  await turnLockOn(app);
  await page.clock.setFixedTime(0);
  await page.reload();
  for (let tries = 0; tries < 5; tries++) {
    await app.enterCode('0000');
    await expect(page.getByRole('img', { name: '0 digits entered' })).toBeVisible();
  }
  await expect(app.text(/Try again in 30 s/)).toBeVisible();
  await expect(app.button('1')).toBeDisabled();

  await page.clock.setFixedTime(12_000);
  await page.reload();
  await expect(app.text(/Try again in 18 s/)).toBeVisible();
  await page.keyboard.type('1234');
  await expect(page.getByRole('img', { name: '0 digits entered' })).toBeVisible();
  await page.clock.setFixedTime(30_000);
  await app.enterCode('1234');
  await expect(app.text('No photos yet')).toBeVisible();
});

test('nothing behind the lock is drawn, focusable or read aloud, and it all comes back', async ({
  app,
  page,
}) => {
  await app.importFiles(await plainPictures(1));
  await turnLockOn(app, '123456');
  await app.radio('Immediately').click();
  await expect(app.radio('Immediately')).toBeChecked();
  await app.press('Back');
  await app.tiles.click();
  await app.edit('Link', 'secret.example');
  await app.press('Edit note');
  await app.field('Note').fill('secret draft');
  await app.setAway(true);
  await app.setAway(false);

  await expect(app.text('Enter passcode')).toBeVisible();
  await expect(page.locator('img, textarea').filter({ visible: true })).toHaveCount(0);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/secret|Edit|Library/);
  const focused = new Set();
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press('Tab');
    focused.add(await page.evaluate(() => document.activeElement.ariaLabel ?? 'the page'));
  }
  expect([...focused].sort()).toEqual([
    ...'0123456789',
    'Erase digit',
    'Forgot passcode',
    'the page',
  ]);

  await page.keyboard.type('123456');
  await expect(app.field('Note')).toHaveValue('secret draft');
});

test("the browser's back button does not pass the lock", async ({ app, page, site }) => {
  await turnLockOn(app);
  await page.goto(`${site.url}metadata.json`);
  await page.goBack();
  await expect(app.text('Enter passcode')).toBeVisible();
});

test("the browser's forward button does not reopen the Locked folder", async ({ app, page }) => {
  await app.press('Locked folder');
  await app.choosePasscode('1234');
  await app.press('Locked folder');
  await app.enterCode('1234');
  await expect(app.text('No locked photos')).toBeVisible();
  await page.goBack();
  await expect(app.text('No photos yet')).toBeVisible();
  await page.goForward();
  await expect(app.text('Enter passcode')).toBeVisible();
  await expect(page.getByText('No locked photos')).toHaveCount(0);
});

test('changing the passcode and turning the lock off need the current one', async ({
  app,
  page,
}) => {
  await app.importFiles(await plainPictures(1));
  await app.tiles.click();
  await app.press('Lock');
  await app.choosePasscode('1234');
  await app.press('Settings');
  await app.press('Change passcode');
  await app.enterCode('1234');
  await expect(app.text('Choose a passcode')).toBeVisible();
  await app.choosePasscode('98765');

  await lockSwitch(page).click();
  await app.enterCode('12345');
  await expect(app.text('Wrong passcode')).toBeVisible();
  await app.enterCode('98765');
  await expect(app.text(/will become visible/)).toBeVisible();
  await app.confirm('Turn off');
  await expect(lockSwitch(page)).not.toBeChecked();
  await page.reload();
  await expect(app.tiles).toHaveCount(1);
});

test('a forgotten passcode erases everything, and the app starts afresh', async ({ app, page }) => {
  await app.importFiles(await plainPictures(1));
  await turnLockOn(app);
  await page.reload();
  await app.press('Forgot passcode');
  await app.confirm('Erase everything');
  await expect(app.text('No photos yet')).toBeVisible();
  expect(await app.storedFiles()).toEqual([]);
  await app.importFiles(await plainPictures(2));
  await page.reload();
  await expect(app.tiles).toHaveCount(2);
});
