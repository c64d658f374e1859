// A small tinted label.
import { StyleSheet, View } from 'react-native';
import { Radius, Spacing, Tones } from '../constants/theme';
import Txt from './Txt';

export default function Badge({ text, tone = 'accent' }) {
  const { backgroundColor, borderColor } = Tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor, borderColor }]}>
      <Txt variant="caption" tone={tone} bold>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: Spacing.sm,
    paddingVertical: Spacing.xxs,
    borderWidth: 1,
    borderRadius: Radius.sm,
  },
});
