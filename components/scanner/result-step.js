import { useState } from 'react';
import { View } from 'react-native';
import { useLibrary, useSettings } from '../../global/library';
import { usePagePreview } from '../../global/scanner/use-page-preview';
import { PADDING, RADIUS, themedStyles } from '../../global/theme';
import { useTask } from '../../global/use-task';
import { saveScan } from '../../photos/scan';
import Problem from '../basics/problem';
import Progress from '../basics/progress';
import Spinner from '../basics/spinner';
import PagePreview from './page-preview';
import Stage from './stage';
import Step from './step';
import StepActions from './step-actions';

export default function ResultStep({ draft, onChange, onRetake, onSaved }) {
  const { frame, corners, quarterTurns } = draft;
  const styles = useStyles();
  const library = useLibrary();
  const [colour, setColour] = useState(useSettings().scanInColour);
  const { preview, isStale, problem: previewProblem } = usePagePreview(frame, corners, colour);
  const { run, isBusy, problem } = useTask();
  const [progress, setProgress] = useState(0);
  const isSaving = isBusy || progress === 1;

  function toggleColour() {
    setColour(!colour);
    // The choice holds for this page even on a disk too full to remember it.
    library.saveSettings({ scanInColour: !colour }).catch(() => {});
  }

  async function save() {
    setProgress(0);
    const look = { colour, quarterTurns: quarterTurns % 4 };
    const seq = await saveScan(library, { frame, corners, look }, setProgress);
    // The buttons stay off while the next screen slides in.
    setProgress(1);
    onSaved(seq);
  }

  const toCorners = () => onChange({ isApplied: false });
  const tools = [
    { title: 'Corners', icon: 'crop', onPress: toCorners },
    {
      title: 'Rotate',
      icon: 'rotate-right',
      onPress: () => onChange({ quarterTurns: quarterTurns + 1 }),
    },
    {
      title: 'Colour',
      icon: colour ? 'palette' : 'palette-outline',
      role: 'switch',
      'aria-checked': colour,
      isOn: colour,
      onPress: toggleColour,
    },
  ];
  // "Save" lies where "Apply" did, and a double tap should not save a page unseen.
  const isUnseen = !preview && !previewProblem;
  const next = { title: 'Save', disabled: isSaving || isUnseen, onPress: () => run(save) };
  const trouble = problem ? `Not saved. ${problem}` : previewProblem;
  return (
    <Step
      title="Check the page"
      exit={{ icon: 'arrow-left', label: 'Back', disabled: isSaving, onPress: toCorners }}
      footer={<StepActions tools={tools} next={next} disabled={isSaving} onRetake={onRetake} />}
    >
      <Stage>
        {(size) => (
          <>
            {preview && <PagePreview size={size} preview={preview} quarterTurns={quarterTurns} />}
            {isStale && <Spinner label="Preparing the page" />}
            {(isSaving || trouble) && (
              <View style={styles.status}>
                {isSaving ? (
                  <Progress label="Saving the page…" tone="text" fraction={progress} />
                ) : (
                  <Problem centred>{trouble}</Problem>
                )}
              </View>
            )}
          </>
        )}
      </Stage>
    </Step>
  );
}

const useStyles = themedStyles((colours) => ({
  status: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '80%',
    maxWidth: 360,
    padding: PADDING,
    borderRadius: RADIUS,
    backgroundColor: colours.card,
  },
}));
