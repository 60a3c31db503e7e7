import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '../../global/theme';
import { photoLabel } from '../../global/wording';
import Icon from '../basics/icon';
import Touchable from '../basics/touchable';
import StoredImage from './stored-image';

/** Grey until its row has loaded, but pressable. `isSelected` is undefined outside selection mode. */
function PhotoTile({ seq, left, top, side, isSelected, onPress, onLongPress, ...tile }) {
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  return (
    <Touchable
      testID="photo-tile"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={tile.thumbName ? photoLabel(tile) : 'Photo'}
      onPress={() => onPress(seq)}
      onLongPress={() => onLongPress(seq)}
      style={[styles.tile, { left, top, width: side, height: side }]}
    >
      {tile.thumbName && <StoredImage name={tile.thumbName} />}
      <View style={[styles.edge, isSelected && styles.selectedEdge]} />
      {tile.favourite === 1 && (
        <View style={[styles.badge, styles.star]}>
          <Icon name="star" size={16} tone="onStage" />
        </View>
      )}
      {isSelecting && (
        <View style={[styles.badge, styles.tick, isSelected && styles.ticked]}>
          {isSelected && <Icon name="check-bold" size={14} tone="onAccent" />}
        </View>
      )}
    </Touchable>
  );
}

export default memo(PhotoTile);

const useStyles = themedStyles((colours) => ({
  tile: {
    position: 'absolute',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colours.border,
  },
  edge: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.border,
  },
  selectedEdge: { borderWidth: 3, borderColor: colours.accent },
  badge: {
    position: 'absolute',
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.scrim,
  },
  star: { left: 6, bottom: 6 },
  tick: { right: 6, top: 6, borderWidth: 2, borderColor: colours.onStage },
  ticked: { backgroundColor: colours.accent },
}));
