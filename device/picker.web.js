// expo-image-picker's browser side decodes every file at once, and one non-image fails the batch.
import { onErrand } from './errands';

function chooseFiles(multiple) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    multiple,
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  }).finally(() => input.remove());
}

export async function pickPictures({ multiple }) {
  const files = await onErrand(() => chooseFiles(multiple));
  return files.map((file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    size: file.size,
    assetId: null,
  }));
}

export const takeInterruptedPick = async () => [];
