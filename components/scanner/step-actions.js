import { View } from 'react-native';
import { PADDING, themedStyles } from '../../global/theme';
import ActionBar from '../basics/action-bar';
import Button from '../basics/button';

/** A row of `tools` above "Retake" and the button that leads on, `next`. */
export default function StepActions({ tools, next, onRetake, disabled }) {
  const styles = useStyles();
  return (
    <>
      <ActionBar actions={tools.map((tool) => ({ disabled, ...tool }))} style={styles.tools} />
      <View style={styles.buttons}>
        <Button
          title="Retake"
          kind="outlined"
          disabled={disabled}
          onPress={onRetake}
          style={styles.button}
        />
        <Button disabled={disabled} style={styles.button} {...next} />
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  tools: { backgroundColor: colours.stage },
  buttons: { flexDirection: 'row', gap: 12, padding: PADDING, paddingTop: 8 },
  button: { flex: 1, minHeight: 48 },
}));
