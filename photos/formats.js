const view = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

function contains(bytes, marker, from = 0) {
  for (
    let at = bytes.lastIndexOf(marker[0]);
    at >= from;
    at = bytes.lastIndexOf(marker[0], at - 1)
  ) {
    if (marker.every((byte, offset) => bytes[at + offset] === byte)) return true;
    if (at === 0) break;
  }
  return false;
}

const START_OF_SCAN = 0xda;

// The end marker must follow the picture's own data: a preview in the header has one too.
function isWholeJpeg({ head, tail, size }) {
  let at = 2;
  while (at + 4 <= head.length && head[at + 1] !== START_OF_SCAN) {
    const isSegment = head[at] === 0xff && head[at + 1] !== 0xff;
    at += isSegment ? 2 + view(head).getUint16(at + 2) : 1;
  }
  return contains(tail, [0xff, 0xd9], Math.max(0, at - (size - tail.length)));
}

function holdsItsMediaBox({ head, size }) {
  let at = 0;
  while (at + 16 <= head.length) {
    const stated = view(head).getUint32(at);
    const length = stated === 1 ? view(head).getUint32(at + 12) : stated;
    if (String.fromCharCode(...head.subarray(at + 4, at + 8)) === 'mdat')
      return at + length <= size;
    if (length < 8) return true;
    at += length;
  }
  return at === size || head.length < size;
}

const FORMATS = [
  { extension: 'jpg', signature: /^\xff\xd8\xff/, isWhole: isWholeJpeg },
  {
    extension: 'png',
    signature: /^\x89PNG/,
    isWhole: ({ tail }) => contains(tail, [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42]),
  },
  { extension: 'gif', signature: /^GIF8[79]a/, isWhole: ({ tail }) => contains(tail, [0, 0x3b]) },
  {
    extension: 'webp',
    signature: /^RIFF.{4}WEBP/s,
    isWhole: ({ head, size }) => view(head).getUint32(4, true) + 7 <= size,
  },
  { extension: 'avif', signature: /^.{4}ftyp(.{4})*avi[fs]/s, isWhole: holdsItsMediaBox },
  { extension: 'heic', signature: /^.{4}ftyp(he[iv].|m[is]f1)/s, isWhole: holdsItsMediaBox },
  {
    extension: 'bmp',
    signature: /^BM.{13}\0\0\0.{8}/s,
    isWhole: ({ head, size }) => view(head).getUint32(2, true) <= size,
    sizeOf: (head) => [18, 22].map((at) => Math.abs(view(head).getInt32(at, true))),
  },
  { extension: 'tiff', signature: /^(II\*\0|MM\0\*)/, isWhole: () => true },
];

/** Goes by content, since pickers and people both misname files. */
export function formatOf(head) {
  const start = String.fromCharCode(...head.subarray(0, 32));
  return FORMATS.find(({ signature }) => signature.test(start));
}
