// A flat bordered card, tappable when it has `onPress`. `snug` is for list rows, `flush` for edge-to-edge
// rows, and `filled` is in the accent colour.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing } from '../constants/theme';
import Tappable from './Tappable';

export default function Card({ snug, flush, filled, style, ...props }) {
  const Frame = props.onPress ? Tappable : View;
  return (
    <Frame
      style={[styles.card, snug && styles.snug, flush && styles.flush, filled && styles.filled, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: Spacing.sm,
    padding: Spacing.md,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.lg,
    backgroundColor: Colors.surface,
  },
  filled: { borderColor: Colors.accent, backgroundColor: Colors.accent },
  snug: { padding: Spacing.snug },
  flush: { gap: 0, padding: 0, overflow: 'hidden' },
});
