// Stacks children with a gap. `grow` takes the room that is left in a Row.
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../constants/theme';

export default function Column({ gap = 'sm', grow, center, style, ...props }) {
  return (
    <View style={[{ gap: Spacing[gap] }, grow && styles.grow, center && styles.center, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  center: { alignItems: 'center' },
});
