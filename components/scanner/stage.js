import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Takes the free space, and draws `children(size)` once it knows how much that is. */
export default function Stage({ children }) {
  const [size, setSize] = useState(null);
  function onLayout({ nativeEvent: { layout } }) {
    // A browser measures a hidden screen as empty.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return (
    <View testID="scanner-stage" onLayout={onLayout} style={styles.stage}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
