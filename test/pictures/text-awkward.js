// Pictures that an engine handed the whole file would get wrong.
import { CLEAR, labelledPicture, signPicture } from './text';
import { landscapeShapes } from './text-scenes';

const longScreenshot = () =>
  labelledPicture({
    width: 1080,
    height: 12000,
    labels: [
      ...Array.from({ length: 11 }, (_, index) => ({
        text: `Chapter ${index + 1} of the handbook`,
        x: 60,
        y: 200 + index * 1000,
        size: 44,
      })),
      { text: 'Unsubscribe from this newsletter', x: 60, y: 11950, size: 20, ink: '#666666' },
    ],
  });

const panorama = () =>
  labelledPicture({
    width: 9000,
    height: 1400,
    ground: `${landscapeShapes(9000, 1400, 5)}<rect x="7000" y="900" width="560" height="120" fill="white"/>`,
    labels: [
      { text: 'Glacier viewpoint', x: 7280, y: 938, size: 48, font: 'bold', align: 'centre' },
    ],
  });

const halfCyrillicNotice = () =>
  signPicture(
    [
      'Уважаемые жильцы!',
      'Лифт закрыт на ремонт до пятницы.',
      'Dear residents,',
      'the elevator is closed until Friday.',
    ].join('\n'),
    { size: 40, font: 'regular' },
  );

/** Each has a file name, a function that draws it, and words that only it holds. */
export const AWKWARD_PICTURES = [
  { file: 'long-screenshot.png', draw: longScreenshot, words: 'unsubscribe newsletter' },
  { file: 'panorama.png', draw: panorama, words: 'glacier viewpoint' },
  {
    file: 'banner.png',
    draw: () => signPicture('INTERNATIONAL FESTIVAL', { width: 3600, height: 500, size: 260 }),
    words: 'international festival',
  },
  ...[
    [90, 'HARBOUR MARKET'],
    [180, 'MUSEUM ENTRANCE'],
    [270, 'PLATFORM SEVEN'],
  ].map(([turn, words]) => ({
    file: `turned-${turn}.png`,
    draw: () => signPicture(words.replace(' ', '\n'), { turn }),
    words,
  })),
  ...[
    ['dark', 'black', 'Velvet Records'],
    ['light', 'white', 'Lantern Studio'],
  ].map(([shade, ink, words]) => ({
    file: `${shade}-on-transparent.png`,
    draw: () => signPicture(words, { ground: CLEAR, ink }),
    words,
  })),
  { file: 'half-cyrillic.png', draw: halfCyrillicNotice, words: 'residents elevator friday' },
];
