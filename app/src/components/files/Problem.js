// A row that can't be imported, and why.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import Card from '../Card';
import Txt from '../Txt';

export default function Problem({ problem: { row, label, message } }) {
  return (
    <Card snug accessible style={styles.card}>
      <Txt variant="label" numberOfLines={1}>
        {`Row ${row} · ${label}`}
      </Txt>
      <Txt variant="small" tone="warning">
        {message}
      </Txt>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.xxs, paddingHorizontal: Spacing.md },
});
