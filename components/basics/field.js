import { TextInput, View } from 'react-native';
import { RADIUS, themedStyles, TOUCH, useColours } from '../../global/theme';
import Problem from './problem';
import Text from './text';

export default function Field({ label, problem, aside, ...input }) {
  const styles = useStyles();
  const colours = useColours();
  return (
    <View style={styles.field}>
      <Text variant="detail" aria-hidden>
        {label}
      </Text>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          autoComplete="off"
          placeholderTextColor={colours.secondary}
          style={[styles.input, input.multiline && styles.tall, problem && styles.wrong]}
          {...input}
        />
        {aside}
      </View>
      <Problem>{problem}</Problem>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  field: { gap: 4 },
  line: { flexDirection: 'row', gap: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    padding: 10,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.outline,
    color: colours.text,
    fontSize: 16,
  },
  tall: { height: 132, textAlignVertical: 'top' },
  wrong: { borderColor: colours.strong },
}));
