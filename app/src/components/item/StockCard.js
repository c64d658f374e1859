// What only the seller sees of an item: what it cost, when it was bought and where it is kept.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import { dollars, fullDate } from '../../services/formats';
import Row from '../Row';
import Txt from '../Txt';
import StockSheet from './StockSheet';
import TitledCard from './TitledCard';

export default function StockCard({ item }) {
  const [editing, setEditing] = useState(false);
  const facts = {
    Cost: dollars(item.cost),
    Bought: item.purchasedAt && fullDate(item.purchasedAt),
    Bin: item.bin,
    'Stock code': item.stockCode,
  };

  return (
    <TitledCard
      title="Stock details"
      action={{ title: 'Edit', label: 'Edit stock details', onPress: () => setEditing(true) }}
    >
      {Object.entries(facts).map(([label, value]) => (
        <Row key={label} top gap="md" accessible style={styles.fact}>
          <Txt tone="muted">{label}</Txt>
          <Txt selectable bold={Boolean(value)} tone={value ? 'text' : 'hint'} style={styles.value}>
            {value || 'Not set'}
          </Txt>
        </Row>
      ))}
      {editing ? <StockSheet item={item} onClose={() => setEditing(false)} /> : null}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  fact: { paddingTop: Spacing.xs },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
