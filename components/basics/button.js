import { PADDING, RADIUS, themedStyles, TOUCH } from '../../global/theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

/** `kind` is 'filled', 'outlined' or 'plain'. */
export default function Button({ title, label = title, icon, kind = 'filled', style, ...props }) {
  const styles = useStyles();
  const tone = kind === 'filled' ? 'onStrong' : 'strong';
  return (
    <Touchable label={label} style={[styles.button, styles[kind], style]} {...props}>
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="label" tone={tone} centred style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: PADDING,
    paddingVertical: 4,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  filled: { backgroundColor: colours.strong },
  outlined: { borderWidth: 1, borderColor: colours.strong },
  plain: { paddingHorizontal: 12 },
  title: { flexShrink: 1 },
}));
