import { StyleSheet, View } from 'react-native';
import Chip from './chip';
import Icon from './icon';
import Row from './row';

export function SwitchRow({ isOn, ...row }) {
  const mark = (
    <Icon
      name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
      size={44}
      tone={isOn ? 'accent' : 'outline'}
    />
  );
  return <Row role="switch" label={row.title} aria-checked={isOn} mark={mark} {...row} />;
}

/** `options` are `[title, value]` pairs. */
export function ChoiceRow({ options, value, onChoose, ...row }) {
  return (
    <Row {...row}>
      <View role="radiogroup" aria-label={row.title} style={styles.options}>
        {options.map(([title, option]) => (
          <Chip
            key={title}
            role="radio"
            title={title}
            isOn={option === value}
            onPress={() => onChoose(option)}
          />
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
