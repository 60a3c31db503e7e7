import { StyleSheet, View } from 'react-native';
import IconButton from './icon-button';

/** The room that a list leaves at its foot for this many buttons. */
export const roomForButtons = (count) => 20 + count * 68;

export default function FloatingButtons({ buttons }) {
  return (
    <View style={styles.corner}>
      {buttons.map((button) => (
        <IconButton key={button.label} kind="floating" {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 20, bottom: 20, gap: 12, pointerEvents: 'box-none' },
});
