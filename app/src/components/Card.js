// A flat bordered card, tappable when it has `onPress`. `snug` is for list rows, `flush` for edge-to-edge rows.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing } from '../constants/theme';
import Tappable from './Tappable';

export default function Card({ snug, flush, style, ...props }) {
  const Frame = props.onPress ? Tappable : View;
  return <Frame style={[styles.card, snug && styles.snug, flush && styles.flush, style]} {...props} />;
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
  snug: { padding: Spacing.snug },
  flush: { gap: 0, padding: 0, overflow: 'hidden' },
});
