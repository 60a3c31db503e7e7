import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles, TOUCH } from '../../global/theme';
import { useKeys } from '../../global/use-keys';
import IconButton from '../basics/icon-button';
import Text from '../basics/text';

/**
 * The frame that every step of a scan shares. `exit` is `{ icon, label, onPress, disabled }` for
 * the button before the title, which the back key presses too. `tool` follows the title.
 */
export default function Step({ title, exit, tool, footer, children }) {
  const styles = useStyles();
  useKeys({ Back: () => exit.disabled || exit.onPress() });
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <SafeAreaView style={styles.step}>
      <View style={styles.bar}>
        <IconButton tone="onStage" {...exit} />
        <Text
          variant="heading"
          role="heading"
          aria-live="polite"
          tone="onStage"
          centred
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.tool}>{tool}</View>
      </View>
      {children}
      <View style={styles.footer}>{footer}</View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colours) => ({
  step: { flex: 1, backgroundColor: colours.stage },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  title: { flex: 1 },
  tool: { width: TOUCH },
  footer: { width: '100%', maxWidth: 440, alignSelf: 'center' },
}));
