import { View } from 'react-native';
import { cardIn, PADDING, themedStyles, TOUCH } from '../../global/theme';
import Text from '../basics/text';

export default function Section({ title, buttons, children }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {buttons}
      </View>
      {children && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: cardIn(colours),
  top: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingLeft: PADDING,
    paddingRight: 4,
  },
  title: { flexGrow: 1 },
  body: { paddingHorizontal: PADDING, paddingBottom: 12 },
}));
