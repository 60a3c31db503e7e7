import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCovered } from '../../global/covered';
import { NoticeContext } from '../../global/notices';
import { PADDING, RADIUS, themedStyles } from '../../global/theme';
import Text from '../basics/text';

const SHORTEST_MS = 3000;
const MS_PER_LETTER = 50;
const ABOVE_BARS = 128;

/** A notice that comes while the app is locked waits until it is open. */
export default function Notices({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const [notice, setNotice] = useState(null);
  const notify = useCallback((text) => setNotice({ text }), []);

  useEffect(() => {
    if (!notice || isCovered) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(setNotice, SHORTEST_MS + MS_PER_LETTER * notice.text.length, null);
    return () => clearTimeout(timer);
  }, [notice, isCovered]);

  return (
    <NoticeContext value={notify}>
      {children}
      <View role="status" style={[styles.slot, { bottom: bottom + ABOVE_BARS }]}>
        {notice && (
          <View style={styles.notice}>
            <Text variant="detail" tone="onNotice" centred>
              {notice.text}
            </Text>
          </View>
        )}
      </View>
    </NoticeContext>
  );
}

const useStyles = themedStyles((colours) => ({
  slot: { position: 'absolute', left: 24, right: 24, alignItems: 'center', pointerEvents: 'none' },
  notice: {
    maxWidth: 480,
    paddingHorizontal: PADDING,
    paddingVertical: 12,
    borderRadius: RADIUS,
    backgroundColor: colours.notice,
    boxShadow: colours.shadow,
  },
}));
