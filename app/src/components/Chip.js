// An outlined pill. Give `selected` when it is one of a set of choices; leave it out for a one-tap answer.
import { StyleSheet } from 'react-native';
import { Colors, Radius, Size, Spacing } from '../constants/theme';
import Tappable from './Tappable';
import Txt from './Txt';

export default function Chip({ text, selected, ...props }) {
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected]}
      {...props}
    >
      <Txt variant="label" tone={selected ? 'onDark' : 'text'} center>
        {text}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minHeight: Size.target,
    minWidth: Size.target,
    maxWidth: '100%',
    paddingHorizontal: Spacing.md,
    borderWidth: 1,
    borderColor: Colors.inputBorder,
    borderRadius: Radius.pill,
    backgroundColor: Colors.surface,
  },
  selected: { borderColor: Colors.accent, backgroundColor: Colors.accent },
});
