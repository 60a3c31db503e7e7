import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { PADDING, RADIUS, themedStyles } from '../../global/theme';
import { useKeys } from '../../global/use-keys';
import { useTask } from '../../global/use-task';
import Icon from '../basics/icon';
import Text from '../basics/text';
import Keypad, { DIGITS } from './keypad';

const SHAKE = [-10, 10, -6, 6, 0];

/**
 * Code boxes over a keypad. `onSubmit` gets the code when all the `boxes` are full, or on
 * "Continue" from `fewest` digits, and throws to refuse it. `blocked` says why input is off.
 */
export default function CodeEntry({
  title,
  hint,
  boxes,
  fewest,
  blocked,
  extraKey,
  onSubmit,
  children,
}) {
  const styles = useStyles();
  const [code, setCode] = useState('');
  const { run, isBusy, problem, clearProblem } = useTask();
  const offset = useSharedValue(0);
  const shaken = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const submit = (entered) =>
    run(async () => {
      try {
        await onSubmit(entered);
      } catch (error) {
        offset.set(withSequence(...SHAKE.map((to) => withTiming(to, { duration: 60 }))));
        throw error;
      } finally {
        setCode('');
      }
    });

  function type(digit) {
    if (blocked || isBusy) return;
    clearProblem();
    setCode(code + digit);
    if (code.length + 1 === boxes) submit(code + digit);
  }

  const erase = () => setCode(code.slice(0, -1));
  const finish = code.length >= fewest ? () => submit(code) : undefined;
  const continueKey = { label: 'Continue', icon: 'check', disabled: !finish, onPress: finish };
  useKeys({
    ...Object.fromEntries(DIGITS.map((digit) => [digit, () => type(digit)])),
    Backspace: erase,
    Enter: finish,
  });

  const trouble = blocked ?? problem;
  return (
    <ScrollView contentContainerStyle={styles.entry}>
      <Text variant="title" role="heading" centred>
        {title}
      </Text>
      <Animated.View
        accessible
        role="img"
        aria-label={`${code.length} digits entered`}
        style={[styles.boxes, shaken]}
      >
        {Array.from({ length: boxes }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === code.length && !blocked && styles.current]}
          >
            {index < code.length && <Icon name="circle" size={14} tone="text" />}
          </View>
        ))}
      </Animated.View>
      <Text
        variant="detail"
        tone={trouble ? 'strong' : 'secondary'}
        aria-live="polite"
        centred
        style={styles.hint}
      >
        {trouble ?? hint}
      </Text>
      <Keypad
        disabled={Boolean(blocked)}
        extraKey={fewest ? continueKey : extraKey}
        onDigit={type}
        onErase={erase}
      />
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  entry: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: PADDING },
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    width: 40,
    height: 48,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.outline,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.card,
  },
  current: { borderWidth: 2, borderColor: colours.accent },
  hint: { minHeight: 20, maxWidth: 320 },
}));
