import { File } from 'expo-file-system';
import sharp from 'sharp';
import { discard } from '../../device/files';
import { pickPictures, takeInterruptedPick } from '../../device/picker';
import { copyWithoutMetadata } from '../../device/pictures';
import { phone } from '../doubles/phone';
import { pictureOf } from './pictures';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

test('the app reloads only when its screens start again under an open picker', async () => {
  const { reloadAppAsync } = jest.requireMock('expo');
  let closePicker;
  phone.nextPick = new Promise((resolve) => (closePicker = resolve));
  const picking = pickPictures({ multiple: true });
  await takeInterruptedPick();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);

  closePicker([]);
  await picking;
  await takeInterruptedPick();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("a gallery's original is never discarded", () => {
  const opened = jest.spyOn(require('expo-file-system'), 'File');
  discard('content://media/external/images/media/7');
  expect(opened).not.toHaveBeenCalled();
  discard('file:///nowhere/copy.jpeg');
  expect(opened).toHaveBeenCalled();
});

test('a picture of unknown size is shared whole', async () => {
  const picture = await pictureOf();
  phone.nextPick = [picture];
  const [{ uri }] = await pickPictures({ multiple: false });
  const copy = await copyWithoutMetadata({ uri, width: null, height: null }, 'png');
  const { width, height } = await sharp(await new File(copy).bytes()).metadata();
  expect([width, height]).toEqual([picture.width, picture.height]);
});
