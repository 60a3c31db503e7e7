import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { openLibrary } from '../../photos/library';
import { phone } from '../doubles/phone';
import { findTiles, launch, prepare, press } from './harness';
import { addPictures, filesIn } from './pictures';

const databaseFile = () => `${phone.root}/Documents/SQLite/library.db`;

test('a database that will not open shows an error, and nothing is swept or replaced', async () => {
  await prepare((library) => addPictures(library, 'Bakery open'));
  const sound = readFileSync(databaseFile());
  const damaged = Buffer.from(sound).fill(7, 0, 100);
  writeFileSync(databaseFile(), damaged);
  launch();
  await screen.findByText('The library could not be opened');
  expect(readFileSync(databaseFile()).equals(damaged)).toBe(true);
  expect(filesIn('Documents', 'photos')).toHaveLength(2);

  writeFileSync(databaseFile(), sound);
  await press('Try again');
  expect(await findTiles()).toHaveLength(1);
});

test('a library from a newer version is refused untouched', async () => {
  await prepare(({ database }) => database.write((sql) => sql.script('PRAGMA user_version = 999')));
  await expect(openLibrary()).rejects.toThrow('newer version');
});

test('a photo whose files are missing still opens, and can be deleted', async () => {
  await prepare((library) => addPictures(library, 'Bakery open'));
  rmSync(`${phone.root}/Documents/photos`, { recursive: true });
  launch();
  fireEvent.press((await findTiles())[0]);
  const layout = { width: 390, height: 400 };
  fireEvent(await screen.findByTestId('photo-viewer'), 'layout', { nativeEvent: { layout } });
  await screen.findByText('The image file is missing');
  expect(screen.getByTestId('recognised-text')).toHaveTextContent('Bakery open');
  await press('Delete');
  await screen.findByText('Delete this photo?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await screen.findByText('No photos yet');
});
