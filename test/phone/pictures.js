import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { pickPictures } from '../../device/picker';
import { loadAlbum, OPEN_PHOTOS } from '../../photos/browse';
import { importPhotos } from '../../photos/import';
import { createReadingQueue } from '../../reading/queue';
import { phone } from '../doubles/phone';

const SIZE = { width: 64, height: 48 };

/** A picture for the picker, on which the phone's engine reads `words`, or runs them if a function. */
export async function pictureOf(words = '', finish = (image) => image.jpeg({ quality: 98 })) {
  const number = phone.pictures.length;
  const colour = [number % 10, Math.floor(number / 10) % 10, Math.floor(number / 100)].map(
    (digit) => 30 + digit * 20,
  );
  phone.pictures.push({ colour, read: typeof words === 'function' ? words : () => words });
  const [r, g, b] = colour;
  const image = sharp({ create: { ...SIZE, channels: 3, background: { r, g, b } } });
  const bytes = await finish(image).toBuffer();
  return { ...SIZE, bytes, name: `picture-${number}.jpg`, assetId: `asset-${number}` };
}

export async function importPicks(library, picks) {
  phone.nextPick = picks;
  return importPhotos(library, await pickPictures({ multiple: true }));
}

export async function readAll(library, onError = (error) => Promise.reject(error)) {
  const queue = createReadingQueue(library, onError);
  await queue.resume();
  queue.pause();
}

/** Imports and reads a picture for each text, and returns their `seq`s in that order. */
export async function addPictures(library, ...texts) {
  await importPicks(library, await Promise.all(texts.map((text) => pictureOf(text))));
  await readAll(library);
  return (await loadAlbum(library, OPEN_PHOTOS)).slice(0, texts.length).reverse();
}

export function filesIn(...folder) {
  const root = path.join(phone.root, ...folder);
  const entries = existsSync(root)
    ? readdirSync(root, { recursive: true, withFileTypes: true })
    : [];
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
