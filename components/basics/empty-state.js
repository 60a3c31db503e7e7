import { ScrollView, View } from 'react-native';
import { PADDING, themedStyles } from '../../global/theme';
import Icon from './icon';
import Text from './text';

/** Says why there is nothing here; `children` are the buttons that say what to do. */
export default function EmptyState({ icon, title, hint, children }) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.state} keyboardShouldPersistTaps="handled">
      <View style={styles.disc}>
        <Icon name={icon} size={40} tone="accent" />
      </View>
      <Text variant="title" role="heading" centred>
        {title}
      </Text>
      {hint && (
        <Text tone="secondary" centred style={styles.hint}>
          {hint}
        </Text>
      )}
      {children && <View style={styles.buttons}>{children}</View>}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  disc: {
    width: 88,
    height: 88,
    marginBottom: 8,
    borderRadius: 44,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.card,
    boxShadow: colours.shadow,
  },
  hint: { maxWidth: 340 },
  buttons: {
    marginTop: PADDING,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
  },
}));
