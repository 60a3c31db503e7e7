import { useTask } from '../../global/use-task';
import Dialog from './dialog';
import Problem from './problem';
import Text from './text';

/** Stays open until `onConfirm` has succeeded, and shows why if it has not. */
export default function ConfirmDialog({ title, message, action, onConfirm, onClose, children }) {
  const { run, isBusy, problem } = useTask();
  const onPress = () =>
    run(async () => {
      await onConfirm();
      onClose();
    });
  return (
    <Dialog title={title} confirm={{ title: action, onPress }} isBusy={isBusy} onClose={onClose}>
      <Text>{message}</Text>
      {children}
      <Problem>{problem}</Problem>
    </Dialog>
  );
}
