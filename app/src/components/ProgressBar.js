// How far a long job has come; `share` runs from 0 to 1.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing } from '../constants/theme';
import Column from './Column';
import Txt from './Txt';

export default function ProgressBar({ text, share }) {
  const percent = Math.round(share * 100);
  return (
    <Column
      role="progressbar"
      aria-label={text}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Txt variant="small" tone="muted">
        {text}
      </Txt>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: Radius.pill, backgroundColor: Colors.border },
  fill: { height: Spacing.sm, backgroundColor: Colors.accent },
});
