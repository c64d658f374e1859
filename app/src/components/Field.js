// A labelled text input with its error beneath. `flagged` marks it as needing to be confirmed.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Colors, FontSize, Radius, Size, Spacing, Tones } from '../constants/theme';
import Badge from './Badge';
import Column from './Column';
import Row from './Row';
import Txt from './Txt';

export default function Field({
  label,
  aside,
  prefix,
  hint,
  error,
  flagged,
  onFocus,
  onBlur,
  style,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  const trackFocus = (isFocused, notify) => (event) => {
    setFocused(isFocused);
    notify?.(event);
  };

  return (
    <Column gap="xs" style={style}>
      <Row wrap>
        <Txt variant="label">{label}</Txt>
        {flagged ? <Badge text="confirm" tone="warning" /> : null}
        {aside ? (
          <Txt variant="small" tone="muted" style={styles.aside}>
            {aside}
          </Txt>
        ) : null}
      </Row>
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
          aria-label={label}
          placeholderTextColor={Colors.hint}
          onFocus={trackFocus(true, onFocus)}
          onBlur={trackFocus(false, onBlur)}
          style={[styles.input, input.multiline && styles.multiline]}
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
  aside: { marginLeft: 'auto' },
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
  multiline: { minHeight: Size.target * 2.5, paddingVertical: Spacing.snug, textAlignVertical: 'top' },
});
