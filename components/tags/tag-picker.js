import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLibrary, useLoaded } from '../../global/library';
import { nextTagColour } from '../../global/palettes';
import { useTask } from '../../global/use-task';
import { loadTags, saveTag, TagExists } from '../../photos/tags';
import Button from '../basics/button';
import Chip from '../basics/chip';
import Dialog from '../basics/dialog';
import Field from '../basics/field';

/** Chooses among the tags, or makes a new one. `onSave` gets the chosen ids. */
export default function TagPicker({ title, initial = [], onSave, onClose }) {
  const library = useLibrary();
  const tags = useLoaded(loadTags, null, ['tags']) ?? [];
  const [chosen, setChosen] = useState(initial);
  const [name, setName] = useState('');
  const { run, isBusy, problem, clearProblem } = useTask();
  const isTyped = name.trim() !== '';

  const choose = (id) => setChosen((ids) => [...new Set([...ids, id])]);
  const toggle = (id) =>
    chosen.includes(id) ? setChosen(chosen.filter((each) => each !== id)) : choose(id);
  const create = () => saveTag(library, { name, colour: nextTagColour(tags.length) });
  const existingOrThrow = (error) =>
    error instanceof TagExists ? error.tagId : Promise.reject(error);

  const add = () =>
    run(async () => {
      choose(await create());
      setName('');
    });

  // A name that was typed and not yet added counts too.
  const save = () =>
    run(async () => {
      await onSave(isTyped ? [...chosen, await create().catch(existingOrThrow)] : chosen);
      onClose();
    });

  function onChangeText(typed) {
    setName(typed);
    clearProblem();
  }

  return (
    <Dialog
      title={title}
      confirm={{ title: 'Save', onPress: save }}
      hasDraft={isTyped}
      isBusy={isBusy}
      onClose={onClose}
    >
      <Field
        label="New tag"
        value={name}
        problem={problem}
        onChangeText={onChangeText}
        onSubmitEditing={add}
        aside={<Button title="Add" kind="outlined" disabled={!isTyped} onPress={add} />}
      />
      <View style={styles.tags}>
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            title={tag.name}
            colour={tag.colour}
            isOn={chosen.includes(tag.id)}
            onPress={() => toggle(tag.id)}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
