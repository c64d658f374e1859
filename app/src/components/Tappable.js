// The base of every control: it has a role, and shows when it is pressed or disabled.
import { Pressable, StyleSheet } from 'react-native';
import { Opacity } from '../constants/theme';

export default function Tappable({ role = 'button', label, disabled, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: Opacity.pressed },
  disabled: { opacity: Opacity.disabled },
});
