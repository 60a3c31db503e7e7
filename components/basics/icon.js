import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColours } from '../../global/theme';

/** Always decoration: the control around it carries the name. */
export default function Icon({ name, size = 24, tone = 'title', colour, style }) {
  const colours = useColours();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colour ?? colours[tone]}
      style={style}
    />
  );
}
