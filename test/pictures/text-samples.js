// What the pictures in samples/ show.
import {
  landscapePicture,
  onTable,
  pagePicture,
  receiptPicture,
  screenPicture,
  shopPicture,
} from './text-scenes';

export const RECEIPT = [
  'CORNER GROCER',
  [
    ['14 Mill Lane', '12/03/2026'],
    ['Sourdough loaf', '4.20'],
    ['Oat milk', '1.95'],
    ['Tomatoes 500 g', '2.40'],
    ['Olive oil', '7.80'],
    ['Ground coffee', '5.65'],
    ['Lemons', '1.10'],
    ['TOTAL', '23.10'],
    ['Paid by card', '23.10'],
    ['Receipt number', 'AB-1234'],
    ['Thank you for shopping with us'],
  ],
];

export const LETTER = [
  'Boiler service record',
  [
    'Dear customer,',
    '',
    'Our engineer visited on 9 February and carried',
    'out the yearly service of your boiler. The burner',
    'was cleaned, the pressure was set, and the flue',
    'was tested and found to be sound.',
    '',
    'Your guarantee now runs for another twelve',
    'months. Please keep this page, since you will',
    'need its reference to make a claim.',
    '',
    'Reference: HX-20417',
    '',
    'Yours faithfully,',
    'Northfield Heating',
  ],
];

export const TICKET = [
  'Your train ticket',
  [
    ['From', 'Lisbon Oriente'],
    ['To', 'Porto Campanhã'],
    ['Departs', 'Friday 08:39'],
    ['Place', 'Coach 4, seat 52'],
    ['Fare', 'Adult, second class'],
    ['Booking code', 'QK7-2291'],
  ],
];

/** File name → a function that draws it as a PNG. */
export const SAMPLES = {
  'bakery-open.jpg': () => shopPicture('BAKERY OPEN'),
  'cyrillic-sign.jpg': () => shopPicture('ПЕКАРНЯ ОТКРЫТА', { colour: '#8a2432', wall: '#d9b98a' }),
  'landscape.jpg': () => landscapePicture(1),
  'receipt.jpg': async () =>
    onTable(await receiptPicture(...RECEIPT), { width: 780, height: 1040, tilt: -2 }),
  'page-on-table.jpg': async () =>
    onTable(await pagePicture(...LETTER), { width: 1200, height: 1600, tilt: 9 }),
  'ticket-screenshot.png': () => screenPicture(...TICKET),
};
