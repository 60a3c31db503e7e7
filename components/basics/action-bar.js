import { View } from 'react-native';
import { COLUMN, themedStyles } from '../../global/theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

/** A row of equal buttons, each `{ title, icon, onPress, isOn, disabled }`. */
export default function ActionBar({ actions, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, style]}>
      <View style={styles.row}>
        {actions.map(({ title, label = title, icon, isOn, ...props }) => (
          <Touchable key={title} label={label} style={styles.action} {...props}>
            <Icon name={icon} tone={isOn ? 'strong' : 'title'} />
            <Text
              variant="caption"
              tone={isOn ? 'strong' : 'title'}
              centred
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { backgroundColor: colours.card, borderColor: colours.border },
  row: { ...COLUMN, flexDirection: 'row' },
  action: { flex: 1, minHeight: 56, paddingVertical: 8, alignItems: 'center', gap: 2 },
}));
