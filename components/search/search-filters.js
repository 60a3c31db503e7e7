import { ScrollView, StyleSheet } from 'react-native';
import { PADDING } from '../../global/theme';
import Chip from '../basics/chip';

/** `filters` is `{ favourites, scans, tagId }`. */
export default function SearchFilters({ tags, filters, onChange }) {
  const toggle = (name, value) => ({
    isOn: filters[name] === value,
    onPress: () => onChange({ ...filters, [name]: filters[name] === value ? undefined : value }),
  });
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip title="Favourites" icon="star-outline" {...toggle('favourites', true)} />
      <Chip title="Scans only" icon="line-scan" {...toggle('scans', true)} />
      {tags.map((tag) => (
        <Chip key={tag.id} title={tag.name} colour={tag.colour} {...toggle('tagId', tag.id)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -PADDING },
  chips: { paddingHorizontal: PADDING, gap: 8 },
});
