import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLibrary } from '../../global/library';
import { useNotify } from '../../global/notices';
import { useSharePhotos } from '../../global/use-sharing';
import { counted } from '../../global/wording';
import { addTags } from '../../photos/tags';
import ActionBar from '../basics/action-bar';
import TagPicker from '../tags/tag-picker';
import DeleteDialog from './delete-dialog';

export default function SelectionActions({ scope, seqs, bottomInset, onDone }) {
  const library = useLibrary();
  const navigation = useNavigation();
  const notify = useNotify();
  const { share, isSharing } = useSharePhotos(scope);
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const photos = counted(seqs.length, 'photo');

  async function tag(tagIds) {
    if (tagIds.length === 0) return;
    await addTags(library, seqs, tagIds);
    notify(`Tagged ${photos}`);
    onDone();
  }

  const actions = [
    { title: 'Tag', icon: 'tag-outline', onPress: () => setDialog('tag') },
    { title: 'Share', icon: 'share-variant-outline', onPress: () => share(seqs) },
    {
      title: 'Export text',
      icon: 'text-box-outline',
      onPress: () => navigation.navigate('ExportText', { scope, seqs }),
    },
    { title: 'Delete', icon: 'trash-can-outline', onPress: () => setDialog('delete') },
  ];
  return (
    <>
      <ActionBar
        actions={actions.map((action) => ({ ...action, disabled: isSharing || seqs.length === 0 }))}
        style={{ borderTopWidth: 1, paddingBottom: bottomInset }}
      />
      {dialog === 'tag' && <TagPicker title={`Tag ${photos}`} onSave={tag} onClose={close} />}
      {dialog === 'delete' && <DeleteDialog seqs={seqs} onDeleted={onDone} onClose={close} />}
    </>
  );
}
