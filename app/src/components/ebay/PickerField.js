// A field whose value is chosen in a sheet. `sheet(close)` renders that sheet, and `needed` marks a blank to fill.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Colors, Radius, Size, Spacing, Tones } from '../../constants/theme';
import Column from '../Column';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Txt from '../Txt';
import Problem from './Problem';

export default function PickerField({ label, value, needed, error, disabled, sheet, style }) {
  const [open, setOpen] = useState(false);
  const isWanting = needed && !value;
  const shown = value || (needed ? 'Choose' : 'Optional');
  return (
    <Column gap="xs" style={style}>
      <Txt variant="label">{label}</Txt>
      <Tappable
        label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[styles.box, isWanting && styles.wanting, Boolean(error) && styles.refused]}
      >
        <Txt tone={value ? 'text' : isWanting ? 'warning' : 'hint'} numberOfLines={2} style={styles.value}>
          {shown}
        </Txt>
        <Icon name="chevron-down" size="sm" tone="hint" />
      </Tappable>
      <Problem text={error} />
      {open ? sheet(() => setOpen(false)) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    minHeight: Size.target,
    paddingHorizontal: Spacing.snug,
    paddingVertical: Spacing.xs,
    borderWidth: 1,
    borderColor: Colors.inputBorder,
    borderRadius: Radius.md,
    backgroundColor: Colors.surface,
  },
  wanting: { borderColor: Colors.warning, backgroundColor: Tones.warning.backgroundColor },
  refused: { borderColor: Colors.bad, boxShadow: `inset 0 0 0 1px ${Colors.bad}` },
  value: { flex: 1 },
});
