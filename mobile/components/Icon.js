import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from './themes';

export default function Icon({ name, size = 24, color = 'text' }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
