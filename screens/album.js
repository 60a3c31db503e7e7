import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../components/basics/empty-state';
import PhotoBrowser from '../components/photos/photo-browser';

function hintFor({ favourites, untagged }) {
  if (favourites) return 'Open a photo and tap its star.';
  return untagged ? 'Every photo has a tag.' : 'Select photos in the Library and choose Tag.';
}

export default function Album({ route }) {
  const { scope } = route.params;
  return (
    <PhotoBrowser
      scope={scope}
      bottomInset={useSafeAreaInsets().bottom}
      whenEmpty={<EmptyState icon="image-outline" title="No photos here" hint={hintFor(scope)} />}
    />
  );
}
