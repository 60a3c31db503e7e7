import { utimesSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { resultOf } from '../doubles/expo-image-picker';
import { BackHandler, Platform } from 'react-native';
import { saveLink } from '../../photos/edit';
import { phone } from '../doubles/phone';
import { findTiles, launch, prepare, press, pressBack, setAppState } from './harness';
import { addPictures, filesIn, pictureOf } from './pictures';

const openTab = async (name) => fireEvent.press(await screen.findByLabelText(name));

test('a photo is imported, read, tagged and found', async () => {
  phone.nextPick = [await pictureOf('BAKERY OPEN'), await pictureOf()];
  launch();
  await screen.findByText('No photos yet');
  await press('Import');
  await screen.findByText('2 added');
  await waitFor(async () => expect(await findTiles()).toHaveLength(2));

  fireEvent((await findTiles())[1], 'longPress');
  await press('Tag');
  fireEvent.changeText(await screen.findByLabelText('New tag'), 'Shops');
  await press('Save');
  await screen.findByText('Tagged 1 photo');
  await openTab('Explore');
  await screen.findByRole('button', { name: 'Shops, 1 photo' });

  await openTab('Search');
  fireEvent.changeText(await screen.findByLabelText('Search photos'), 'bak');
  expect(await screen.findByTestId('highlight')).toHaveTextContent('BAK');
  fireEvent.press(screen.getByTestId('search-result'));
  expect(await screen.findByTestId('recognised-text')).toHaveTextContent('BAKERY OPEN');
  await waitFor(() => expect(filesIn('Caches')).toEqual([]));
  expect(phone.unreleasedImages).toBe(0);
});

test('copied text stays on this device, and a link opens in the browser', async () => {
  await prepare(async (library) => {
    const [seq] = await addPictures(library, 'Total 12,50');
    await saveLink(library, seq, 'example.org');
  });
  launch();
  fireEvent.press((await findTiles())[0]);
  await press('Copy');
  await screen.findByText('Copied');
  expect(phone.clipboard).toMatchObject({
    text: 'Total 12,50',
    options: { ios: { localOnly: true } },
  });
  await press('https://example.org', 'link');
  await waitFor(() => expect(phone.opened).toEqual(['https://example.org']));
});

test('the back button ends selection before it leaves the screen', async () => {
  await prepare((library) => addPictures(library, ''));
  launch();
  fireEvent((await findTiles())[0], 'longPress');
  await screen.findByText('1 selected');
  await pressBack();
  expect(screen.queryByText('1 selected')).toBeNull();
  expect(BackHandler.exitApp).not.toHaveBeenCalled();
});

test('reading waits in the background and goes on in the foreground', async () => {
  const read = jest.fn(() => 'Opening hours');
  let finishPick;
  phone.nextPick = new Promise((resolve) => (finishPick = resolve));
  launch();
  await press('Import');
  await setAppState('background');
  finishPick([await pictureOf(read)]);
  await screen.findByText('Reading text… 1 left');
  await screen.findByText('1 added');
  expect(read).not.toHaveBeenCalled();
  await setAppState('active');
  await waitFor(() => expect(screen.queryByTestId('reading-status')).toBeNull());
  expect(read).toHaveBeenCalled();
});

test('a pick that outlived the activity is imported on Android, and strays are swept', async () => {
  const pick = resultOf([await pictureOf()]);
  resultOf([await pictureOf()]);
  ageCache();
  phone.interruptedPick = pick;
  launch();
  await screen.findByText(Platform.OS === 'android' ? '1 added' : 'No photos yet');
  await waitFor(() => expect(filesIn('Caches')).toEqual([]));
});

function ageCache() {
  for (const name of filesIn('Caches')) {
    utimesSync(`${phone.root}/Caches/ImagePicker/${name}`, 1000, 1000);
  }
}
