// Lays children side by side. `spread` pushes them apart, and `wrap` lets them fall onto more lines.
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../constants/theme';

export default function Row({ gap = 'sm', spread, wrap, top, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap: Spacing[gap] },
        spread && styles.spread,
        wrap && styles.wrap,
        top && styles.top,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
