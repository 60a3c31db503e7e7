// The sharing libraries pass no files in a browser: its own sheet does, or else a download.
import { onErrand } from './errands';
import { blobAt } from './files.web';

// Chromium drops downloads that start in a burst.
const DOWNLOAD_GAP_MS = 150;

const nameOf = ({ format }, index) => `photo-${index + 1}.${format === 'jpeg' ? 'jpg' : format}`;

async function download(copies) {
  for (const [index, copy] of copies.entries()) {
    const link = document.createElement('a');
    Object.assign(link, { href: copy.uri, download: nameOf(copy, index) }).click();
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_GAP_MS));
  }
}

export async function openShareSheet(copies) {
  const files = await Promise.all(
    copies.map(async (copy, index) => {
      const blob = await blobAt(copy.uri);
      return new File([blob], nameOf(copy, index), { type: blob.type });
    }),
  );
  if (!navigator.canShare?.({ files })) return download(copies);
  return onErrand(() => navigator.share({ files })).catch(
    (error) => error.name === 'AbortError' || download(copies),
  );
}
