const HEIF_BRANDS = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)(?!.*avi[fs])/s;

let heifDecoder;

async function decodeHeif(blob) {
  heifDecoder ??= import('libheif-js/libheif-wasm/libheif-bundle.mjs').then(
    async ({ default: load }) => new (await load()).HeifDecoder(),
  );
  const images = (await heifDecoder).decode(new Uint8Array(await blob.arrayBuffer()));
  try {
    const image = images.find((each) => each.is_primary()) ?? images[0];
    const pixels = new ImageData(image.get_width(), image.get_height());
    return await new Promise((resolve, reject) =>
      image.display(pixels, (filled) => (filled ? resolve(filled) : reject(new Error('Bad HEIF')))),
    );
  } finally {
    images.forEach((image) => image.free());
  }
}

/** Runs `job` on an upright bitmap of an image file. Chromium has no HEIC decoder. */
export async function withBitmap(blob, job) {
  const head = String.fromCharCode(...new Uint8Array(await blob.slice(0, 32).arrayBuffer()));
  const bitmap = await createImageBitmap(HEIF_BRANDS.test(head) ? await decodeHeif(blob) : blob);
  try {
    return await job(bitmap);
  } finally {
    bitmap.close();
  }
}
