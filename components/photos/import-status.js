import { ScrollView, View } from 'react-native';
import { useImports } from '../../global/imports';
import { cardIn, PADDING, themedStyles } from '../../global/theme';
import { summariseImport } from '../../photos/import';
import IconButton from '../basics/icon-button';
import Progress from '../basics/progress';
import Text from '../basics/text';

/** The running import's progress, and the causes of the last one's failures until dismissed. */
export default function ImportStatus() {
  const styles = useStyles();
  const { progress, report, dismissReport } = useImports();
  return (
    <>
      {progress.total > 0 && (
        <Progress
          label={`Importing ${progress.done + 1} of ${progress.total}`}
          fraction={progress.done / progress.total}
          style={[styles.card, styles.progress]}
        />
      )}
      {report && (
        <View role="alert" style={[styles.card, styles.report]}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.causes}>
            <Text variant="heading">{summariseImport(report)}</Text>
            {report.failures.map(({ name, cause }, index) => (
              <Text key={index} variant="detail">
                {name}: {cause}
              </Text>
            ))}
          </ScrollView>
          <IconButton icon="close" label="Dismiss" onPress={dismissReport} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    marginHorizontal: PADDING,
    marginTop: 12,
    ...cardIn(colours),
  },
  progress: { padding: 12 },
  report: { flexDirection: 'row', maxHeight: 180, borderColor: colours.strong },
  causes: { padding: 12, paddingRight: 0, gap: 4 },
}));
