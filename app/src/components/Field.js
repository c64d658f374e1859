// A labelled text input with its error beneath. `flagged` marks it as needing to be confirmed.
// A multiline field grows with its text, from one line when it is `short`.
import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Colors, FontSize, Radius, Size, Spacing, Tones } from '../constants/theme';
import Column from './Column';
import FieldLabel from './FieldLabel';
import Txt from './Txt';

export default function Field({
  label,
  aside,
  prefix,
  hint,
  error,
  flagged,
  short,
  onFocus,
  onBlur,
  style,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  const box = useRef(null);

  function focus(event) {
    setFocused(true);
    // iOS leaves selectTextOnFocus undone on a tap or autoFocus.
    if (input.selectTextOnFocus) box.current?.setSelection?.(0, input.value.length);
    onFocus?.(event);
  }

  function blur(event) {
    setFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap="xs" style={style}>
      <FieldLabel label={label} flagged={flagged} aside={aside} />
      <View
        style={[
          styles.box,
          flagged && styles.flagged,
          focused && styles.focused,
          Boolean(error) && styles.refused,
        ]}
      >
        {prefix ? <Txt tone="muted">{prefix}</Txt> : null}
        <TextInput
          ref={box}
          aria-label={label}
          placeholderTextColor={Colors.hint}
          onFocus={focus}
          onBlur={blur}
          style={[styles.input, input.multiline && styles.multiline, short && styles.short]}
          {...input}
        />
      </View>
      {error || hint ? (
        <Txt variant="small" tone={error ? 'bad' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Txt>
      ) : null}
    </Column>
  );
}

const ringed = (color) => ({ borderColor: color, boxShadow: `inset 0 0 0 1px ${color}` });

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.snug,
    borderWidth: 1,
    borderColor: Colors.inputBorder,
    borderRadius: Radius.md,
    backgroundColor: Colors.surface,
  },
  flagged: { ...ringed(Colors.warning), backgroundColor: Tones.warning.backgroundColor },
  focused: ringed(Colors.accent),
  refused: ringed(Colors.bad),
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Size.target,
    paddingHorizontal: 0,
    fontSize: FontSize.md,
    color: Colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: Size.target * 2.5,
    paddingVertical: Spacing.snug,
    textAlignVertical: 'top',
    fieldSizing: 'content',
  },
  short: { minHeight: Size.target, paddingVertical: Spacing.snug + Spacing.xxs },
});
