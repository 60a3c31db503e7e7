import { useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCovered } from '../../global/covered';
import { PADDING, RADIUS, themedStyles } from '../../global/theme';
import Button from './button';
import Text from './text';

/**
 * A centred card with Cancel and, if `confirm` is given, that button. With `hasDraft` it asks
 * before closing. A modal would float above the lock, so it is not there while the app is covered.
 */
export default function Dialog({ title, confirm, hasDraft, isBusy, onClose, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [isAsking, setAsking] = useState(false);
  const isCovered = useIsCovered();
  if (isCovered) return null;

  function cancel() {
    if (isBusy) return;
    if (hasDraft) setAsking(!isAsking);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.card, { marginTop: top + PADDING, marginBottom: bottom + PADDING }]}>
          <Text variant="title" role="heading" numberOfLines={3} style={styles.title}>
            {isAsking ? 'Discard your changes?' : title}
          </Text>
          {!isAsking && (
            <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          )}
          <View style={styles.buttons}>
            <Button
              title={isAsking ? 'Keep editing' : 'Cancel'}
              kind="plain"
              disabled={isBusy}
              onPress={cancel}
            />
            {isAsking && <Button title="Discard" onPress={onClose} />}
            {!isAsking && confirm && <Button disabled={isBusy} {...confirm} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.scrim,
  },
  card: {
    width: '90%',
    maxWidth: 440,
    flexShrink: 1,
    paddingVertical: 20,
    gap: 12,
    borderRadius: RADIUS,
    backgroundColor: colours.card,
  },
  title: { paddingHorizontal: 20, fontSize: 18 },
  body: { paddingHorizontal: 20, paddingVertical: 2, gap: 12 },
  buttons: {
    paddingHorizontal: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
}));
