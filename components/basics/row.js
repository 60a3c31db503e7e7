import { View } from 'react-native';
import { cardIn, PADDING, themedStyles } from '../../global/theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

/** A bordered row: a round `icon` or `picture`, a title and a subtitle. `children` go below. */
export default function Row({
  icon,
  iconColour,
  picture,
  title,
  subtitle,
  mark,
  aside,
  children,
  ...press
}) {
  const styles = useStyles();
  const Main = press.onPress ? Touchable : View;
  const label = [title, subtitle].filter(Boolean).join(', ');
  return (
    <View style={styles.card}>
      <View style={styles.line}>
        <Main style={styles.main} {...(press.onPress && { label, ...press })}>
          <View style={styles.disc}>{picture ?? <Icon name={icon} colour={iconColour} />}</View>
          <View style={styles.words}>
            <Text>{title}</Text>
            {subtitle && <Text variant="detail">{subtitle}</Text>}
          </View>
          {mark}
        </Main>
        {aside && <View style={styles.aside}>{aside}</View>}
      </View>
      {children && <View style={styles.below}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: cardIn(colours),
  line: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  disc: {
    width: 50,
    height: 50,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: colours.disc,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.disc,
  },
  words: { flex: 1 },
  aside: { marginRight: 4 },
  below: { paddingHorizontal: PADDING - 4, paddingBottom: 8 },
}));
