import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLibrary, useSettings } from '../../global/library';
import { useNotify } from '../../global/notices';
import { useSharePhotos } from '../../global/use-sharing';
import { useAttempt } from '../../global/use-task';
import { LOCKED_NOTICE } from '../../global/wording';
import { setLocked } from '../../lock/locked-photos';
import { setFavourite } from '../../photos/edit';
import ActionBar from '../basics/action-bar';
import DeleteDialog from '../photos/delete-dialog';

export default function PhotoActions({ photo, scope }) {
  const library = useLibrary();
  const navigation = useNavigation();
  const notify = useNotify();
  const attempt = useAttempt();
  const { lockEnabled } = useSettings();
  const { share, isSharing } = useSharePhotos(scope);
  const [isDeleting, setDeleting] = useState(false);
  const { seq, favourite, locked } = photo;

  async function toggleLock() {
    if (!lockEnabled) return navigation.navigate('Passcode', { purpose: 'set', lockSeq: seq });
    await setLocked(library, seq, !locked);
    notify(locked ? 'Moved back to the Library' : LOCKED_NOTICE);
  }

  const actions = [
    {
      title: 'Favourite',
      icon: favourite ? 'star' : 'star-outline',
      role: 'checkbox',
      'aria-checked': favourite === 1,
      isOn: favourite === 1,
      onPress: () => attempt(() => setFavourite(library, seq, !favourite)),
    },
    {
      title: locked ? 'Unlock' : 'Lock',
      icon: locked ? 'lock-open-variant-outline' : 'lock-outline',
      onPress: () => attempt(toggleLock),
    },
    {
      title: 'Share',
      icon: 'share-variant-outline',
      disabled: isSharing,
      onPress: () => share([seq]),
    },
    { title: 'Delete', icon: 'trash-can-outline', onPress: () => setDeleting(true) },
  ];
  return (
    <>
      <ActionBar actions={actions} style={{ borderBottomWidth: 1 }} />
      {isDeleting && <DeleteDialog seqs={[seq]} onClose={() => setDeleting(false)} />}
    </>
  );
}
