// An Ionicon. It is decoration: the control around it carries the name.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Colors, IconSize } from '../constants/theme';

export default function Icon({ name, size = 'md', tone = 'text' }) {
  return <Ionicons aria-hidden name={name} size={IconSize[size]} color={Colors[tone]} />;
}
