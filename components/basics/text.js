import { Text as NativeText, StyleSheet } from 'react-native';
import { TITLE_FONT, useColours } from '../../global/theme';

const USUAL_TONES = { title: 'title', heading: 'title', detail: 'secondary', caption: 'secondary' };

/** `tone` names a colour of the theme. */
export default function Text({ variant = 'body', tone, centred, style, ...props }) {
  const color = useColours()[tone ?? USUAL_TONES[variant] ?? 'text'];
  return (
    <NativeText style={[styles[variant], { color }, centred && styles.centred, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: TITLE_FONT, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: TITLE_FONT, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: TITLE_FONT, fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  centred: { textAlign: 'center' },
});
