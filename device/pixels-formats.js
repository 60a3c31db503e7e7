/** The longest side of a picture that is scanned. It holds a 12 megapixel photo whole. */
export const LARGEST_SIDE = 4096;

const LOSSLESS = { format: 'png', extension: 'png', quality: 1 };
export const PHOTOGRAPHIC = { format: 'jpeg', extension: 'jpg', quality: 0.92 };

/** JPEG would put a grey fringe around every letter of a black-and-white page. */
export const encodingOf = (page) => (page.channels === 1 ? LOSSLESS : PHOTOGRAPHIC);
