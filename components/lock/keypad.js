import { View } from 'react-native';
import { themedStyles } from '../../global/theme';
import IconButton from '../basics/icon-button';
import Text from '../basics/text';
import Touchable from '../basics/touchable';

export const DIGITS = [...'1234567890'];

const KEY = 64;

/** `extraKey` is an icon button for the place left of the zero. */
export default function Keypad({ disabled, extraKey, onDigit, onErase }) {
  const styles = useStyles();
  const keys = DIGITS.map((digit) => (
    <Touchable
      key={digit}
      label={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digit]}
    >
      <Text variant="title" maxFontSizeMultiplier={1.5}>
        {digit}
      </Text>
    </Touchable>
  ));
  return (
    <View style={styles.keypad}>
      {keys.slice(0, -1)}
      {extraKey ? (
        <IconButton kind="floating" {...extraKey} style={styles.key} />
      ) : (
        <View style={styles.key} />
      )}
      {keys.at(-1)}
      <IconButton
        icon="backspace-outline"
        label="Erase digit"
        disabled={disabled}
        onPress={onErase}
        style={styles.key}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  keypad: {
    width: 3 * KEY + 50,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 24,
    rowGap: 12,
  },
  key: {
    width: KEY,
    height: KEY,
    borderRadius: KEY / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digit: { backgroundColor: colours.card, boxShadow: colours.shadow },
}));
