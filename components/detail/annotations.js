import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openLink } from '../../device/links';
import { useLibrary } from '../../global/library';
import { TOUCH } from '../../global/theme';
import { useAttempt } from '../../global/use-task';
import { saveLink, saveNote } from '../../photos/edit';
import { replaceTags } from '../../photos/tags';
import Button from '../basics/button';
import Chip from '../basics/chip';
import Text from '../basics/text';
import TextDialog from '../basics/text-dialog';
import Touchable from '../basics/touchable';
import TagPicker from '../tags/tag-picker';
import Section from './section';

const NOTE_FIELD = { label: 'Note', multiline: true };
const LINK_FIELD = {
  label: 'Link',
  placeholder: 'example.org',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
};

/** A photo's tags, note and link, each with its editor. */
export default function Annotations({ photo }) {
  const library = useLibrary();
  const attempt = useAttempt();
  const [editing, setEditing] = useState(null);
  const { seq, tags, note, link } = photo;
  const editor = { title: `Edit ${editing}`, onClose: () => setEditing(null) };
  const edit = (what) => (
    <Button title="Edit" label={`Edit ${what}`} kind="plain" onPress={() => setEditing(what)} />
  );

  return (
    <>
      <Section title="Tags" buttons={edit('tags')}>
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.map((tag) => (
              <Chip key={tag.id} title={tag.name} colour={tag.colour} />
            ))}
          </View>
        )}
      </Section>
      <Section title="Note" buttons={edit('note')}>
        {note !== '' && <Text selectable>{note}</Text>}
      </Section>
      <Section title="Link" buttons={edit('link')}>
        {link && (
          <Touchable
            role="link"
            label={link}
            onPress={() => attempt(() => openLink(link))}
            style={styles.link}
          >
            <Text tone="strong" numberOfLines={3} style={styles.address}>
              {link}
            </Text>
          </Touchable>
        )}
      </Section>

      {editing === 'tags' && (
        <TagPicker
          {...editor}
          initial={tags.map((tag) => tag.id)}
          onSave={(ids) => replaceTags(library, seq, ids)}
        />
      )}
      {editing === 'note' && (
        <TextDialog
          {...editor}
          initial={note}
          field={NOTE_FIELD}
          onSave={(text) => saveNote(library, seq, text)}
        />
      )}
      {editing === 'link' && (
        <TextDialog
          {...editor}
          initial={link ?? ''}
          field={LINK_FIELD}
          onSave={(text) => saveLink(library, seq, text)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  link: { minHeight: TOUCH, marginVertical: -8, justifyContent: 'center' },
  address: { textDecorationLine: 'underline' },
});
