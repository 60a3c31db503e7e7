import { StyleSheet } from 'react-native';
import { PADDING } from '../../global/theme';
import { fullFrame } from '../../scanner/geometry';
import Text from '../basics/text';
import CropEditor from './crop-editor';
import Stage from './stage';
import Step from './step';
import StepActions from './step-actions';

export default function CornersStep({ draft, onChange, onRetake }) {
  const { uri, frame, found, corners } = draft;
  const setCorners = (moved) => onChange({ corners: moved });
  const tools = [
    { title: 'Auto', icon: 'auto-fix', disabled: !found, onPress: () => setCorners(found) },
    {
      title: 'Full frame',
      icon: 'fullscreen',
      onPress: () => setCorners(fullFrame(frame.width, frame.height)),
    },
  ];
  const next = { title: 'Apply', onPress: () => onChange({ isApplied: true }) };
  return (
    <Step
      title="Adjust corners"
      exit={{ icon: 'arrow-left', label: 'Back to the camera', onPress: onRetake }}
      footer={<StepActions tools={tools} next={next} onRetake={onRetake} />}
    >
      <Stage>
        {(size) => (
          <CropEditor size={size} uri={uri} frame={frame} corners={corners} onChange={setCorners} />
        )}
      </Stage>
      {!found && (
        <Text variant="detail" centred maxFontSizeMultiplier={1.4} style={styles.note}>
          No edges found. Drag the corners to the page.
        </Text>
      )}
    </Step>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: PADDING, paddingBottom: 4 } });
