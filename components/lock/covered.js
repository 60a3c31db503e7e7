import { useEffect, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { CoveredContext, useIsCovered } from '../../global/covered';
import { themedStyles } from '../../global/theme';

/**
 * While there is a `cover`, it stands in for `children`, which keep their state but are not drawn,
 * focusable or read aloud. They do not even exist until the cover has lifted once.
 */
export default function Covered({ cover, children }) {
  const styles = useStyles();
  const isHidden = Boolean(cover);
  const isInsideCovered = useIsCovered();
  const [wasShown, setWasShown] = useState(false);
  if (!isHidden && !wasShown) setWasShown(true);

  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        inert={isHidden}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        <CoveredContext value={isHidden || isInsideCovered}>{wasShown && children}</CoveredContext>
      </View>
      {isHidden && <View style={styles.cover}>{cover}</View>}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  // `display: 'none'` would destroy a phone's native views, and their scroll positions with them.
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
  cover: { position: 'absolute', inset: 0, backgroundColor: colours.page },
}));
