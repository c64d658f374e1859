// The money tied up in unsold stock, and how the price estimates have held up against real sales.
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { counted, dollars } from '../../services/formats';
import { totalCost } from '../../utils/items';
import { estimateRecord, SALES_TO_COMPARE } from '../../utils/salesFigures';
import Card from '../Card';
import Column from '../Column';
import Row from '../Row';
import Txt from '../Txt';

const LEANS = { high: 'They run high', low: 'They run low', even: 'Neither high nor low' };
const NARROWEST_CARD = 150;

function Figure({ label, value, note }) {
  return (
    <Card accessible style={styles.figure}>
      <Column gap="xxs">
        <Txt variant="small" tone="muted">
          {label}
        </Txt>
        <Txt variant="heading">{value}</Txt>
        <Txt variant="caption" tone="muted">
          {note}
        </Txt>
      </Column>
    </Card>
  );
}

export default function StockFigures({ draft, live, sold }) {
  const tiedUp = useMemo(() => totalCost(draft) + totalCost(live), [draft, live]);
  const { sales, miss, lean } = useMemo(() => estimateRecord(sold), [sold]);

  return (
    <Row wrap gap="snug" style={styles.figures}>
      <Figure
        label="Tied up in stock"
        value={dollars(tiedUp)}
        note={`What you paid for ${counted(draft.length + live.length, 'unsold item')}.`}
      />
      {lean ? (
        <Figure
          label="Price estimates"
          value={`Miss by ${miss}%`}
          note={`${LEANS[lean]}. Median of ${counted(sales, 'sale')}.`}
        />
      ) : (
        <Figure
          label="Price estimates"
          value="Not scored yet"
          note={`Sell ${counted(SALES_TO_COMPARE - sales, 'more checked item')} to see how close they are.`}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch' },
  figure: { flexGrow: 1, flexBasis: NARROWEST_CARD },
});
