import { View } from 'react-native';
import { themedStyles, TOUCH } from '../../global/theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

/** A pill with an icon or a tag's colour. With `onPress` it can be switched on and off. */
export default function Chip({ title, icon, colour, isOn = false, role = 'checkbox', onPress }) {
  const styles = useStyles();
  const tone = isOn ? 'onStrong' : 'text';
  const pill = (
    <View style={[styles.pill, isOn && styles.on]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      {colour && (
        <Icon
          name={isOn ? 'check' : 'circle'}
          size={14}
          tone={tone}
          colour={isOn ? null : colour}
        />
      )}
      <Text variant="detail" tone={tone} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={role}
      label={title}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { minHeight: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  on: { backgroundColor: colours.strong, borderColor: colours.strong },
  title: { flexShrink: 1 },
}));
