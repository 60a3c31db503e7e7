import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Button from '../components/basics/button';
import EmptyState from '../components/basics/empty-state';
import FloatingButtons, { roomForButtons } from '../components/basics/floating-buttons';
import Icon from '../components/basics/icon';
import IconButton from '../components/basics/icon-button';
import Row from '../components/basics/row';
import StoredImage from '../components/photos/stored-image';
import TagEditor from '../components/tags/tag-editor';
import { useLoaded } from '../global/library';
import { nextTagColour } from '../global/palettes';
import { COLUMN, PADDING } from '../global/theme';
import { counted } from '../global/wording';
import { loadAlbums, OPEN_PHOTOS } from '../photos/browse';

export default function Explore({ navigation }) {
  const albums = useLoaded(loadAlbums, OPEN_PHOTOS, ['photos', 'favourites', 'tags']);
  const [editedTag, setEditedTag] = useState(null);
  if (!albums) return null;

  const { total, tags, favourites, untagged } = albums;
  const newTag = {
    label: 'New tag',
    icon: 'tag-plus-outline',
    onPress: () => setEditedTag({ name: '', colour: nextTagColour(tags.length) }),
  };

  const albumRow = ({ name, count, cover, colour }, icon, filter, aside) => (
    <Row
      title={name}
      subtitle={counted(count, 'photo')}
      icon={icon}
      iconColour={colour}
      picture={cover && <StoredImage name={cover} />}
      mark={colour && <Icon name="circle" size={16} colour={colour} />}
      aside={aside}
      onPress={() => navigation.navigate('Album', { name, scope: { ...OPEN_PHOTOS, ...filter } })}
    />
  );
  const tagRow = ({ item: tag }) =>
    albumRow(
      tag,
      'tag',
      { tagId: tag.id },
      <IconButton
        icon="pencil-outline"
        label={`Edit tag ${tag.name}`}
        onPress={() => setEditedTag(tag)}
      />,
    );

  return (
    <View style={styles.screen}>
      <FlatList
        data={tags}
        renderItem={tagRow}
        contentContainerStyle={[styles.list, tags.length > 0 && styles.underButton]}
        ListHeaderComponent={
          total > 0
            ? albumRow({ ...favourites, name: 'Favourites' }, 'star-outline', { favourites: true })
            : null
        }
        ListFooterComponent={
          total > 0
            ? albumRow({ ...untagged, name: 'Untagged' }, 'tag-off-outline', { untagged: true })
            : null
        }
        ListEmptyComponent={
          <EmptyState icon="tag-multiple-outline" title="Create a tag to group your photos">
            <Button title="New tag" {...newTag} />
          </EmptyState>
        }
      />
      {tags.length > 0 && <FloatingButtons buttons={[newTag]} />}
      {editedTag && <TagEditor tag={editedTag} onClose={() => setEditedTag(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: { ...COLUMN, flexGrow: 1, padding: PADDING, gap: 10 },
  underButton: { paddingBottom: roomForButtons(1) },
});
