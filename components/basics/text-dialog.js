import { useState } from 'react';
import { useTask } from '../../global/use-task';
import Dialog from './dialog';
import Field from './field';

/** Edits one text. What was typed stays in the field when `onSave` fails. */
export default function TextDialog({ title, initial, field, onSave, onClose, children }) {
  const [text, setText] = useState(initial);
  const { run, isBusy, problem, clearProblem } = useTask();
  const save = () =>
    run(async () => {
      await onSave(text);
      onClose();
    });
  function onChangeText(typed) {
    setText(typed);
    clearProblem();
  }
  return (
    <Dialog
      title={title}
      confirm={{ title: 'Save', onPress: save }}
      hasDraft={text !== initial}
      isBusy={isBusy}
      onClose={onClose}
    >
      <Field
        autoFocus
        value={text}
        problem={problem}
        onChangeText={onChangeText}
        onSubmitEditing={field.multiline ? undefined : save}
        {...field}
      />
      {children}
    </Dialog>
  );
}
