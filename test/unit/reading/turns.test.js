import { readAtBestTurn } from '../../../reading/turns';

const REGION = { x: 0, y: 1000, width: 400, height: 300 };
const BOX = { x: 10, y: 20, width: 100, height: 30 };

/** An engine that reads its line at one turn, garbles it at the opposite one, and misses it otherwise. */
function pictureLegibleAt(legible) {
  const texts = { [legible]: 'Harbour market', [(legible + 180) % 360]: 'bIJI Ho6' };
  return {
    read: jest.fn(async (_, turn) => (texts[turn] ? [{ text: texts[turn], box: BOX }] : [])),
  };
}

test.each([
  [0, { x: 10, y: 1020, width: 100, height: 30 }, 1],
  [180, { x: 290, y: 1250, width: 100, height: 30 }, 2],
  [90, { x: 20, y: 1190, width: 30, height: 100 }, 2],
  [270, { x: 350, y: 1010, width: 30, height: 100 }, 3],
])('text that is legible at %i° is found, and placed in the picture', async (turn, box, tries) => {
  const picture = pictureLegibleAt(turn);
  expect(await readAtBestTurn(picture, REGION)).toEqual([
    { text: 'Harbour market', box, angle: expect.closeTo((-turn * Math.PI) / 180) },
  ]);
  expect(picture.read).toHaveBeenCalledTimes(tries);
});

test('a picture without text takes two tries', async () => {
  const picture = { read: jest.fn(async () => []) };
  expect(await readAtBestTurn(picture, REGION)).toEqual([]);
  expect(picture.read).toHaveBeenCalledTimes(2);
});
