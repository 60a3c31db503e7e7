// Reads text with the PaddleOCR models, off the page's thread, one open picture at a time.
import { expose } from 'comlink';
import { release } from './canvas';
import { withBitmap } from './decode';
import { loadModels } from './text/models';
import { flatten } from './text/pixels';
import { readRegion } from './text/read-region';

let models;
let picture;

expose({
  async open(fileUri, size) {
    models ??= await loadModels();
    const blob = await (await fetch(fileUri)).blob();
    picture = await withBitmap(blob, (bitmap) => flatten(bitmap, size));
  },
  read: (region) => readRegion(models, picture.canvas, region),
  close() {
    if (picture) release(picture);
    picture = null;
  },
});
