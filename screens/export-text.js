import Button from '../components/basics/button';
import Page from '../components/basics/page';
import Text from '../components/basics/text';
import Section from '../components/detail/section';
import { useLoaded } from '../global/library';
import { useCopyText } from '../global/use-sharing';
import { counted } from '../global/wording';
import { loadTexts } from '../photos/browse';

// Laying out the text of thousands of photos would freeze the screen.
const MOST_SHOWN = 20_000;

export default function ExportText({ route }) {
  const { scope, seqs } = route.params;
  const copy = useCopyText(scope);
  const texts = useLoaded(loadTexts, { scope, seqs }, ['text']);
  if (!texts) return null;

  const text = texts.join('\n\n');
  return (
    <Page>
      <Button title="Copy" icon="content-copy" disabled={text === ''} onPress={() => copy(text)} />
      <Section
        title={text === '' ? 'No text found' : `Text from ${counted(texts.length, 'photo')}`}
      >
        {text !== '' && <Text selectable>{text.slice(0, MOST_SHOWN)}</Text>}
      </Section>
      {text.length > MOST_SHOWN && (
        <Text variant="detail" centred>
          This shows the beginning. Copy takes all of it.
        </Text>
      )}
    </Page>
  );
}
