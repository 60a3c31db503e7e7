import { Image } from 'expo-image';

/** A temporary file, stretched to its style. A cache would keep a scan that was never saved. */
export default function Picture({ uri, label = '', style, ...props }) {
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      contentFit="fill"
      accessibilityLabel={label}
      draggable={false}
      style={[{ position: 'absolute', pointerEvents: 'none' }, style]}
      {...props}
    />
  );
}
