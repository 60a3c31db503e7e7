import { useState } from 'react';
import { useLibrary } from '../../global/library';
import { counted } from '../../global/wording';
import { deletePhotos } from '../../photos/delete';
import ConfirmDialog from '../basics/confirm-dialog';
import Progress from '../basics/progress';

const MOST_WITHOUT_PROGRESS = 50;

export default function DeleteDialog({ seqs: selected, onDeleted, onClose }) {
  const library = useLibrary();
  // The selection shrinks as photos go, and the count on show must not.
  const [seqs] = useState(selected);
  const [done, setDone] = useState(null);

  async function remove() {
    setDone(0);
    await deletePhotos(library, seqs, setDone);
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={seqs.length === 1 ? 'Delete this photo?' : `Delete ${counted(seqs.length, 'photo')}?`}
      message="This cannot be undone. Originals in your gallery are not touched."
      action="Delete"
      onConfirm={remove}
      onClose={onClose}
    >
      {done !== null && seqs.length > MOST_WITHOUT_PROGRESS && (
        <Progress label={`Deleted ${done} of ${seqs.length}`} fraction={done / seqs.length} />
      )}
    </ConfirmDialog>
  );
}
