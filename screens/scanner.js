import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import CameraStep from '../components/scanner/camera-step';
import CornersStep from '../components/scanner/corners-step';
import ResultStep from '../components/scanner/result-step';
import { useIsCovered } from '../global/covered';
import { useDraft } from '../global/scanner/use-draft';
import { SchemeContext } from '../global/theme';
import { OPEN_PHOTOS } from '../photos/browse';

/** Camera, corners, result. It is dark in both themes, so that paper stands out. */
export default function Scanner({ navigation }) {
  const { draft, begin, change, retake } = useDraft();
  const [isTorchOn, setTorchOn] = useState(false);
  const isCovered = useIsCovered();
  const torch = { isOn: isTorchOn, toggle: () => setTorchOn(!isTorchOn) };
  const editing = { draft, onChange: change, onRetake: retake };
  // A browser's back button can close the scanner while it saves.
  const showPhoto = (seq) =>
    navigation.isFocused() && navigation.replace('Photo', { scope: OPEN_PHOTOS, seq });

  return (
    <SchemeContext value="dark">
      {!isCovered && <StatusBar style="light" />}
      {!draft && <CameraStep torch={torch} onPicture={begin} onClose={() => navigation.goBack()} />}
      {draft && !draft.isApplied && <CornersStep {...editing} />}
      {draft?.isApplied && <ResultStep {...editing} onSaved={showPhoto} />}
    </SchemeContext>
  );
}
