// Reads text with the PaddleOCR models, off the page's thread, one open picture at a time.
import { expose } from 'comlink';
import { decodeBlob } from './decode';
import { loadModels } from './text/models';
import { flatten, release } from './text/pixels';
import { readRegion } from './text/read-region';

let models;
let picture;

expose({
  async open(fileUri, { width, height }) {
    models ??= await loadModels();
    const blob = await (await fetch(fileUri)).blob();
    const bitmap = await decodeBlob(blob);
    try {
      picture = flatten(bitmap, width, height);
    } finally {
      bitmap.close();
    }
  },
  read: (region) => readRegion(models, picture, region),
  close() {
    if (picture) release(picture);
    picture = null;
  },
});
