// What the import fills in or passes over in rows that it does take.
import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '../../constants/theme';
import { counted } from '../../services/formats';
import { quoted } from '../../utils/csv/words';
import Card from '../Card';
import Txt from '../Txt';

const NOTES = {
  cost: (rows) => `No cost in ${rows}, so it counts as $0.`,
  condition: (rows, example) =>
    `A condition such as ${quoted(example)} in ${rows} is left for you to choose.`,
  takenDown: (rows) => `What sold in ${rows} counts as taken down from its other marketplaces.`,
};

const andOthers = (first, count) => (count > 1 ? `${first} and ${counted(count - 1, 'other')}` : first);

export default function ImportNotes({ preview: { notes, columns } }) {
  const unused = columns.filter(({ field, example }) => !field && example);
  const lines = notes.map(({ id, row, count, example }) =>
    NOTES[id](andOthers(`row ${row}`, count), example),
  );
  if (unused.length > 0) {
    const [{ name, index }] = unused;
    lines.push(
      `Not read: ${andOthers(`column ${name ? quoted(name) : index + 1}`, unused.length)}. See Columns.`,
    );
  }
  if (lines.length === 0) return null;
  return (
    <Card snug style={styles.card}>
      {lines.map((line) => (
        <Txt key={line} variant="small" tone="muted">
          {line}
        </Txt>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.md, backgroundColor: Colors.well },
});
