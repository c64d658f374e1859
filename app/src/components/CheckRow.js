// A whole row that ticks and unticks. `label` names it for screen readers when `text` alone would not.
import { StyleSheet, View } from 'react-native';
import { Checkbox } from 'expo-checkbox';
import { Colors, IconSize, Size, Spacing } from '../constants/theme';
import Column from './Column';
import Tappable from './Tappable';
import Txt from './Txt';

export default function CheckRow({
  text,
  label = text,
  note,
  noteTone = 'muted',
  checked,
  onChange,
  style,
  ...props
}) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      label={label}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
      {...props}
    >
      <Column gap="xxs" style={styles.words}>
        <Txt>{text}</Txt>
        {note ? (
          <Txt variant="small" tone={noteTone}>
            {note}
          </Txt>
        ) : null}
      </Column>
      <View aria-hidden inert style={styles.picture}>
        <Checkbox value={checked} color={checked ? Colors.accent : Colors.hint} style={styles.box} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.snug,
    minHeight: Size.target,
    paddingVertical: Spacing.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  picture: { pointerEvents: 'none' },
  box: { width: IconSize.md + Spacing.xxs, height: IconSize.md + Spacing.xxs },
});
