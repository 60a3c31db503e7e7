import { themedStyles, TOUCH } from '../../global/theme';
import Icon from './icon';
import Touchable from './touchable';

const TONES = { bare: 'title', floating: 'onAccent', overlay: 'onStage' };

/** `kind` is 'bare', 'floating' (round and coral) or 'overlay' (on top of a picture). */
export default function IconButton({ icon, kind = 'bare', tone = TONES[kind], style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[kind], style]} {...props}>
      <Icon name={icon} tone={tone} size={kind === 'floating' ? 26 : 24} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { width: 56, height: 56, backgroundColor: colours.accent, boxShadow: colours.shadow },
  overlay: { backgroundColor: colours.scrim },
}));
