import { forgetShownPictures } from '../device/pictures';
import { Refusal } from '../photos/failures';
import { forgetSearchesForLocked } from '../photos/recent-searches';
import { updateFlag } from '../storage/photos';

export async function setLocked(library, seq, isLocked) {
  if (!library.settings.lockEnabled) throw new Refusal('Set a passcode first');
  await library.change('photos', (sql) => updateFlag(sql, seq, 'locked', isLocked));
  if (!isLocked) return;
  await forgetSearchesForLocked(library);
  await forgetShownPictures();
}
