import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {colors} from '../styles/tokens';

export type IconName = IoniconsIconName;

type Props = {name: IconName; size?: number; color?: string};

/** Decoration: whatever holds it carries the spoken label. */
export function Icon({name, size = 22, color = colors.title}: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
