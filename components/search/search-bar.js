import { TextInput, View } from 'react-native';
import { RADIUS, themedStyles, TOUCH, useColours } from '../../global/theme';
import Icon from '../basics/icon';
import IconButton from '../basics/icon-button';

export default function SearchBar({ label, query, onChange, onSubmit }) {
  const styles = useStyles();
  const colours = useColours();
  return (
    <View style={styles.bar}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.secondary}
        value={query}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={styles.input}
      />
      <Icon name="magnify" tone="secondary" style={styles.leading} />
      {query !== '' && (
        <IconButton
          icon="close"
          label="Clear text"
          onPress={() => onChange('')}
          style={styles.trailing}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colours.card,
    boxShadow: colours.shadow,
  },
  input: {
    minHeight: 48,
    paddingHorizontal: TOUCH,
    borderRadius: RADIUS,
    color: colours.text,
    fontSize: 16,
  },
  leading: { position: 'absolute', left: 12, pointerEvents: 'none' },
  trailing: { position: 'absolute', right: 2 },
}));
