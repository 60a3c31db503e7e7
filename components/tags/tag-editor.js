import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLibrary } from '../../global/library';
import { TAG_COLOURS } from '../../global/palettes';
import { TOUCH } from '../../global/theme';
import { deleteTag, saveTag } from '../../photos/tags';
import Button from '../basics/button';
import ConfirmDialog from '../basics/confirm-dialog';
import Icon from '../basics/icon';
import TextDialog from '../basics/text-dialog';
import Touchable from '../basics/touchable';

/** Renames, recolours or deletes `tag`, or creates it if it has no id yet. */
export default function TagEditor({ tag, onClose }) {
  const library = useLibrary();
  const [colour, setColour] = useState(tag.colour);
  const [isDeleting, setDeleting] = useState(false);

  if (isDeleting) {
    return (
      <ConfirmDialog
        title={`Delete the tag “${tag.name}”?`}
        message="Its photos stay in your library."
        action="Delete"
        onConfirm={() => deleteTag(library, tag.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <TextDialog
      title={tag.id ? 'Edit tag' : 'New tag'}
      initial={tag.name}
      field={{ label: 'Tag name', autoFocus: !tag.id }}
      onSave={(name) => saveTag(library, { id: tag.id, name, colour })}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Colour" style={styles.colours}>
        {Object.entries(TAG_COLOURS).map(([label, value]) => (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={value === colour}
            onPress={() => setColour(value)}
            style={styles.swatch}
          >
            <Icon name={value === colour ? 'check-circle' : 'circle'} size={38} colour={value} />
          </Touchable>
        ))}
      </View>
      {tag.id && (
        <Button
          title="Delete tag"
          icon="trash-can-outline"
          kind="outlined"
          onPress={() => setDeleting(true)}
        />
      )}
    </TextDialog>
  );
}

const styles = StyleSheet.create({
  colours: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: { width: '25%', height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
