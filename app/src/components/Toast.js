// A short confirmation that floats above the footer and takes no taps.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Radius, Size, Spacing } from '../constants/theme';
import Txt from './Txt';

export default function Toast({ text }) {
  const insets = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.toast, { bottom: insets.bottom + Size.photo }]}>
      <Txt variant="label" tone="onDark" center>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.snug,
    borderRadius: Radius.xl,
    backgroundColor: Colors.text,
    pointerEvents: 'none',
  },
});
