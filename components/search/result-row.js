import { View } from 'react-native';
import { cardIn, themedStyles } from '../../global/theme';
import { dateAndTime } from '../../global/wording';
import Text from '../basics/text';
import Touchable from '../basics/touchable';
import StoredImage from '../photos/stored-image';

const FIELDS = { tag: 'Tag', note: 'Note', link: 'Link', text: 'Text' };

export default function ResultRow({ result, onPress }) {
  const styles = useStyles();
  const { match, source, importedAt, thumbName } = result;
  const kind = source === 'scan' ? 'Scanned page' : 'Photo';
  return (
    <Touchable testID="search-result" onPress={onPress} style={styles.row}>
      <View style={styles.picture}>
        <StoredImage name={thumbName} />
      </View>
      <View style={styles.words}>
        <Text numberOfLines={2}>
          {match?.parts.map(({ text, highlighted }, index) =>
            highlighted ? (
              <Text key={index} testID="highlight" tone="onHighlight" style={styles.highlight}>
                {text}
              </Text>
            ) : (
              text
            ),
          ) ?? kind}
        </Text>
        <Text variant="caption">
          {match && `${FIELDS[match.field]} · `}
          {dateAndTime(importedAt)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    marginBottom: 8,
    ...cardIn(colours),
  },
  picture: {
    width: 72,
    height: 72,
    borderRadius: 6,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.border,
  },
  words: { flex: 1, gap: 4 },
  highlight: { fontWeight: '700', backgroundColor: colours.highlight },
}));
