import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';
import { onErrand } from './errands';

/** expo-sharing takes one file. The copies are in the cache, where both libraries can serve them. */
export const openShareSheet = (copies) =>
  onErrand(() =>
    copies.length === 1
      ? shareAsync(copies[0].uri, { mimeType: `image/${copies[0].format}` })
      : Share.open({ urls: copies.map((copy) => copy.uri), type: 'image/*', failOnCancel: false }),
  );
