// What the model is unsure of, and what to inspect before paying.
import { StyleSheet } from 'react-native';
import { Radius, Spacing, Tones } from '../../constants/theme';
import Badge from '../Badge';
import Column from '../Column';
import Row from '../Row';
import Txt from '../Txt';

export default function ConfirmNotes({ notes }) {
  return [...new Set(notes)].map((note) => (
    <Row key={note} style={styles.note}>
      <Badge tone="warning" text="confirm" />
      <Column grow>
        <Txt variant="small">{note}</Txt>
      </Column>
    </Row>
  ));
}

const styles = StyleSheet.create({
  note: {
    padding: Spacing.snug,
    borderWidth: 1,
    borderColor: Tones.warning.borderColor,
    borderRadius: Radius.md,
    backgroundColor: Tones.warning.backgroundColor,
  },
});
