import { expect } from '@playwright/test';
import { sample } from './pictures';

const LONG_NAME = 'Household warranties and service records';
const SAMPLES = [
  'landscape.jpg',
  'cyrillic-sign.jpg',
  'ticket-screenshot.png',
  'receipt.jpg',
  'bakery-open.jpg',
];

/** Goes through every screen and dialog outside the scanner, and calls `look(name)` at each. */
export async function tour(app, look) {
  const { page } = app;
  async function at(name, landmark) {
    await expect(landmark.first()).toBeVisible();
    await look(name);
  }

  await at('empty library', app.text('No photos yet'));
  await app.openTab('Explore');
  await at('empty explore', app.button('New tag'));
  await app.openTab('Search');
  await at('empty search', app.text('Find a photo by its words'));
  await app.openTab('Library');
  await app.importFiles(SAMPLES.map(sample));
  await at('library', app.tiles);
  await app.waitForReading();
  await app.importFiles([{ name: `${'long-name-'.repeat(8)}.png`, buffer: Buffer.from('?') }]);
  await at('import report', app.text('1 failed'));
  await app.press('Dismiss');

  await app.select(0, 1);
  await at('selection', app.button('Tag'));
  await app.press('Export text');
  await at('export text', app.button('Copy'));
  await app.press('Back');
  await app.press('Tag');
  await app.field('New tag').fill(LONG_NAME);
  await app.press('Add');
  await at('tag picker', app.checkbox(LONG_NAME));
  await app.confirm('Save');

  await app.openTab('Explore');
  await at('explore', app.text(LONG_NAME));
  await app.press(`Edit tag ${LONG_NAME}`);
  await at('tag editor', app.field('Tag name'));
  await app.confirm('Cancel');
  await app.press(`${LONG_NAME}, 2 photos`);
  await at('album', app.tiles);
  await app.tiles.first().click();
  await app.checkbox('Favourite').click();
  await app.edit('Link', `example.org/${'long-path-'.repeat(12)}`);
  await app.press('Edit note');
  await app.field('Note').fill('Open from seven on weekdays');
  await at('note editor', app.field('Note'));
  await app.confirm('Save');
  await at('photo', app.text('Open from seven on weekdays'));
  await app.press('Delete');
  await at('delete dialog', app.dialog);
  await app.confirm('Cancel');
  await app.press('Lock');
  await at('new passcode', app.text('Choose a passcode'));
  await app.choosePasscode('1234');
  await expect(app.text('1 of 1')).toBeVisible();
  await app.press('Back');
  await app.press('Back');

  await app.search('t');
  await page.keyboard.press('Enter');
  await at('results', app.results);
  await app.search('zzz');
  await at('no results', app.text('No photos match'));
  await app.press('Clear text');
  await at('recent searches', app.text('Recent searches'));
  await app.press('Settings');
  await at('settings', app.text('Change passcode'));

  await page.reload();
  await at('lock screen', app.text('Enter passcode'));
  await app.enterCode('1234');
  await app.press('Locked folder');
  await app.enterCode('1234');
  await at('locked folder', app.field('Search locked photos'));
}
