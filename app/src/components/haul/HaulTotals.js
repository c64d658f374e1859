// A haul's expected profit, what was paid, how many items, and when it began.
import { StyleSheet } from 'react-native';
import { Colors } from '../../constants/theme';
import { dayName, dollars } from '../../services/formats';
import Card from '../Card';
import Column from '../Column';
import Row from '../Row';
import Txt from '../Txt';

function Figure({ label, value, variant = 'heading' }) {
  return (
    <Column gap="xxs" accessible>
      <Txt variant="small" tone="onDarkMuted">
        {label}
      </Txt>
      <Txt variant={variant} tone="onDark">
        {value}
      </Txt>
    </Column>
  );
}

export default function HaulTotals({ haul, totals }) {
  return (
    <Card role="group" aria-label="Haul totals" style={styles.card}>
      <Figure label="Expected profit" value={dollars(totals.profit)} variant="hero" />
      <Row wrap gap="lg" style={styles.figures}>
        <Figure label="Paid" value={dollars(totals.cost)} />
        <Figure label="Items" value={totals.count} />
        <Figure label="Started" value={dayName(haul.createdAt)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: Colors.accent, backgroundColor: Colors.accent },
  figures: { rowGap: 0 },
});
