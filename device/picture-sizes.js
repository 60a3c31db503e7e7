export const THUMBNAIL_SIDE = 384;
export const THUMBNAIL_QUALITY = 0.8;
export const COPY_QUALITY = 0.92;

const MAX_COPY_PIXELS = 50e6;

export const squareOf = (side) => ({ width: side, height: side });

export const scaled = ({ width, height }, scale) => ({
  width: Math.max(1, Math.round(width * Math.min(1, scale))),
  height: Math.max(1, Math.round(height * Math.min(1, scale))),
});

/** Bounds the memory that re-encoding a giant picture takes. */
export const copySize = (size) =>
  scaled(size, Math.sqrt(MAX_COPY_PIXELS / (size.width * size.height)));

export function centreSquare({ width, height }) {
  const side = Math.min(width, height);
  const [originX, originY] = [width, height].map((length) => Math.floor((length - side) / 2));
  return { originX, originY, width: side, height: side };
}
