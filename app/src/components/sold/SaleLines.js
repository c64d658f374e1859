// The sum behind a sale's profit. Tapping a line corrects it.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { marketById } from '@flipwren/common/markets';
import { Size, Spacing } from '../../constants/theme';
import useAccount from '../../hooks/useAccount';
import { dayName, dollars } from '../../services/formats';
import AmountSheet from '../AmountSheet';
import Card from '../Card';
import Column from '../Column';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Txt from '../Txt';
import FeeSheet from './FeeSheet';
import SaleCostsSheet from './SaleCostsSheet';
import SaleSheet from './SaleSheet';

function Line({ text, note, cents, onPress }) {
  return (
    <Tappable accessibilityHint="Edits this amount" onPress={onPress} style={styles.line}>
      <Column gap="xxs" grow>
        <Txt tone="muted">{text}</Txt>
        {note ? (
          <Txt variant="caption" tone="hint">
            {note}
          </Txt>
        ) : null}
      </Column>
      <Txt bold tone={cents === null ? 'accent' : 'text'}>
        {cents === null ? 'Add' : dollars(cents)}
      </Txt>
      <Icon name={cents === null ? 'add' : 'pencil'} size="sm" tone="accent" />
    </Tappable>
  );
}

export default function SaleLines({ item }) {
  const { sales, hauls } = useAccount();
  const [editing, setEditing] = useState(null);
  const close = () => setEditing(null);
  const soldOn = item.soldMarket ? `Sold on ${marketById(item.soldMarket).name}` : 'Sold';
  const extras = item.soldShipping + item.soldOtherCosts;

  return (
    <Card flush style={styles.card}>
      <Line
        text={soldOn}
        note={dayName(item.soldAt)}
        cents={item.soldPrice}
        onPress={() => setEditing('sale')}
      />
      <Line
        text={item.soldFeeIsEstimate ? 'Fee, estimated' : 'Fee'}
        cents={-item.soldFee}
        onPress={() => setEditing('fee')}
      />
      <Line text="Cost" cents={-item.cost} onPress={() => setEditing('cost')} />
      <Line text="Shipping and other" cents={extras ? -extras : null} onPress={() => setEditing('extras')} />

      {editing === 'sale' && (
        <SaleSheet
          title="Edit sale"
          item={item}
          onSave={(sale) => sales.correctSale(item.id, sale).then(close)}
          onClose={close}
        />
      )}
      {editing === 'fee' && <FeeSheet item={item} onClose={close} />}
      {editing === 'cost' && (
        <AmountSheet
          title="Cost"
          label="What you paid"
          cents={item.cost}
          onSave={(cost) => hauls.setCost(item.id, cost)}
          onClose={close}
        />
      )}
      {editing === 'extras' && <SaleCostsSheet item={item} onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: Spacing.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    minHeight: Size.target,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
  },
});
