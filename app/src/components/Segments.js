// Underlined segments that switch what a screen shows. `options` maps each value to its text.
import { StyleSheet, View } from 'react-native';
import { Colors, Size } from '../constants/theme';
import Tappable from './Tappable';
import Txt from './Txt';

export default function Segments({ label, options, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {Object.entries(options).map(([option, text]) => (
        <Tappable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Txt tone={option === value ? 'accent' : 'muted'} center style={styles.text}>
            {text}
          </Txt>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: Colors.border },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: Size.target,
    marginBottom: -1,
    borderBottomWidth: 3,
    borderBottomColor: Colors.clear,
  },
  selected: { borderBottomColor: Colors.accent },
  text: { fontWeight: '600' },
});
