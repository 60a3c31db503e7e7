// Real pixels through sharp: upright on loading, and without metadata on saving.
import sharp from 'sharp';
import { File } from './expo-file-system';
import { newCacheUri, phone } from './phone';

const open = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 4 } });

async function render(pipeline) {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

class Shared {
  constructor() {
    this.root = phone.root;
    phone.unreleasedImages += 1;
  }

  release() {
    // Work left over from an earlier test belongs to that test's phone.
    if (this.root === phone.root) phone.unreleasedImages -= 1;
  }
}

/** `pixels` is `{ data, width, height }` in RGBA. */
export class ImageRef extends Shared {
  constructor(pixels) {
    super();
    Object.assign(this, pixels);
  }

  async saveAsync({ format = 'jpeg', compress = 1 } = {}) {
    const options = format === 'png' ? {} : { quality: Math.round(compress * 100) };
    const uri = newCacheUri('ImageManipulator', format === 'jpeg' ? 'jpg' : format);
    await new File(uri).write(await open(this).toFormat(format, options).toBuffer());
    return { uri, width: this.width, height: this.height };
  }
}

class Context extends Shared {
  steps = [];

  constructor(source, { maxWidth, maxHeight } = {}) {
    super();
    this.load = () =>
      (typeof source === 'string' ? sharp(new File(source).path).autoOrient() : open(source))
        .toColourspace('srgb')
        .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true });
  }

  add(step) {
    this.steps.push(step);
    return this;
  }

  crop = ({ originX, originY, width, height }) =>
    this.add((image) => image.extract({ left: originX, top: originY, width, height }));

  resize = ({ width, height }) =>
    this.add((image) => image.resize(width, height, { fit: width && height ? 'fill' : 'cover' }));

  rotate = (degrees) => this.add((image) => image.rotate(degrees));

  flip = (way) => this.add((image) => (way === 'vertical' ? image.flip() : image.flop()));

  async renderAsync() {
    let pixels = await render(this.load());
    for (const step of this.steps) pixels = await render(step(open(pixels)));
    return new ImageRef(pixels);
  }
}

export const ImageManipulator = { manipulate: (source, bounds) => new Context(source, bounds) };
