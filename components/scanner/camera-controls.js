import { ActivityIndicator, View } from 'react-native';
import { themedStyles, useColours } from '../../global/theme';
import Icon from '../basics/icon';
import Text from '../basics/text';
import Touchable from '../basics/touchable';

function Control({ title, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable label={title} style={styles.control} {...props}>
      <View style={styles.face}>{children}</View>
      <Text variant="caption" tone="onStage" centred maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </Touchable>
  );
}

/** The shutter, between "Choose a photo" and the switch for the live outline. */
export default function CameraControls(props) {
  const { isCapturing, hasOutline, onCapture, onChoose, onToggleOutline } = props;
  const styles = useStyles();
  const { onAccent } = useColours();
  return (
    <View style={styles.row}>
      <Control title="Choose a photo" disabled={isCapturing} onPress={onChoose}>
        <View style={styles.disc}>
          <Icon name="image-outline" tone="onStage" />
        </View>
      </Control>
      <Control title="Capture" aria-busy={isCapturing} onPress={onCapture}>
        <View style={styles.ring}>
          <View style={styles.shutter}>
            {isCapturing && <ActivityIndicator aria-hidden color={onAccent} />}
          </View>
        </View>
      </Control>
      <Control title="Outline" role="switch" aria-checked={hasOutline} onPress={onToggleOutline}>
        <View style={styles.disc}>
          <Icon
            name={hasOutline ? 'vector-square' : 'vector-square-remove'}
            tone={hasOutline ? 'strong' : 'onStage'}
          />
        </View>
      </Control>
    </View>
  );
}

const circle = (size) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center',
});

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', paddingHorizontal: 8, paddingVertical: 12 },
  control: { flex: 1, alignItems: 'center', gap: 4 },
  face: circle(76),
  disc: { ...circle(52), backgroundColor: colours.card },
  ring: { ...circle(76), borderWidth: 4, borderColor: colours.onStage },
  shutter: { ...circle(60), backgroundColor: colours.accent },
}));
