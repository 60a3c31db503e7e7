import { useNavigation } from '@react-navigation/native';
import { useLibrary } from '../../global/library';
import { useCopyText } from '../../global/use-sharing';
import { useAttempt } from '../../global/use-task';
import { reread } from '../../reading/queue';
import Button from '../basics/button';
import Text from '../basics/text';
import Section from './section';

const STATUS_WORDS = {
  pending: 'Reading text…',
  processing: 'Reading text…',
  none: 'No text found',
  failed: 'The text could not be read',
};

export default function TextSection({ photo, scope }) {
  const library = useLibrary();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const copy = useCopyText(scope);
  const { seq, ocrStatus, ocrText } = photo;
  const hasText = ocrText !== '';
  const exportText = () => navigation.navigate('ExportText', { scope, seqs: [seq] });

  return (
    <Section
      title="Text"
      buttons={
        <>
          {ocrStatus === 'failed' && (
            <Button
              title="Retry"
              kind="plain"
              onPress={() => attempt(() => reread(library, seq))}
            />
          )}
          {hasText && <Button title="Export text" kind="plain" onPress={exportText} />}
          {hasText && <Button title="Copy" kind="plain" onPress={() => copy(ocrText)} />}
        </>
      }
    >
      {ocrStatus !== 'done' && <Text tone="secondary">{STATUS_WORDS[ocrStatus]}</Text>}
      {hasText && (
        <Text testID="recognised-text" selectable>
          {ocrText}
        </Text>
      )}
    </Section>
  );
}
