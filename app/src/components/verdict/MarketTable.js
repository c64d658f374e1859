// Price, fee and profit on each marketplace, best first. Those the user doesn't sell on fold away below.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { marketById } from '@flipwren/common/markets';
import { Size, Spacing } from '../../constants/theme';
import { dollars, shortDollars } from '../../services/formats';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import Divided from '../Divided';
import Profit from '../Profit';
import Row from '../Row';
import Txt from '../Txt';

function MarketRow({ row, isBest }) {
  return (
    <Row role="row" wrap gap="xs" style={styles.row}>
      <Row role="rowheader" wrap gap="xs" style={styles.name}>
        <Txt variant="label" tone={row.price === null ? 'muted' : 'text'}>
          {marketById(row.market).name}
        </Txt>
        {isBest ? <Badge tone="good" text="Best" /> : null}
      </Row>
      {row.price === null ? (
        <Txt role="cell" variant="small" tone="muted">
          {row.refusal ?? 'No estimate'}
        </Txt>
      ) : (
        <Row wrap style={styles.amounts}>
          <Txt role="cell" variant="small" style={styles.amount}>
            {shortDollars(row.price)}
          </Txt>
          <Txt role="cell" variant="small" style={styles.amount}>
            {dollars(row.fee)}
          </Txt>
          <Profit role="cell" variant="small" cents={row.profit} style={[styles.amount, styles.last]} />
        </Row>
      )}
    </Row>
  );
}

const HEADINGS = [
  ['Marketplace', 'name'],
  ['Price', 'amount'],
  ['Fee', 'amount'],
  ['Profit', 'last'],
];

export default function MarketTable({ rows, otherRows, best }) {
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Card flush style={styles.card}>
      <Divided role="table" aria-label="Your marketplaces">
        <Row role="row" style={styles.row}>
          {HEADINGS.map(([heading, style]) => (
            <Txt
              key={heading}
              role="columnheader"
              variant="caption"
              tone="muted"
              numberOfLines={1}
              style={styles[style]}
            >
              {heading}
            </Txt>
          ))}
        </Row>
        {rows.map((row) => (
          <MarketRow key={row.market} row={row} isBest={row === best && rows.length > 1} />
        ))}
      </Divided>
      {otherRows.length > 0 ? (
        <View>
          <Button
            variant="link"
            small
            icon={unfolded ? 'chevron-up' : 'chevron-down'}
            title="Other marketplaces"
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
          {unfolded ? (
            <Divided role="table" aria-label="Other marketplaces">
              {otherRows.map((row) => (
                <MarketRow key={row.market} row={row} />
              ))}
            </Divided>
          ) : null}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.md },
  row: { paddingVertical: Spacing.snug - Spacing.xxs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: Size.thumb + Spacing.sm },
  amounts: { justifyContent: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
  amount: { minWidth: Size.target, textAlign: 'right' },
  last: { minWidth: Size.mainButton, textAlign: 'right' },
});
