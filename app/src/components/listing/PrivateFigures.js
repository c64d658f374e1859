// The cost, and the profit at the asking price on the seller's best marketplaces. Buyers see none of it.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { marketById } from '@flipwren/common/markets';
import { Radius, Spacing } from '../../constants/theme';
import useSettings from '../../hooks/useSettings';
import { dollars } from '../../services/formats';
import { askingProfits } from '../../utils/askingProfit';
import AmountSheet from '../AmountSheet';
import Button from '../Button';
import Card from '../Card';
import Column from '../Column';
import Icon from '../Icon';
import Profit from '../Profit';
import Row from '../Row';
import Txt from '../Txt';

const MOST_SHOWN = 3;

export default function PrivateFigures({ editor: { item, edit } }) {
  const [editing, setEditing] = useState(false);
  const profits = askingProfits(item, useSettings()).slice(0, MOST_SHOWN);
  return (
    <Card snug style={styles.card}>
      <Row>
        <Icon name="lock-closed-outline" tone="muted" />
        <Column gap="xxs" grow>
          <Txt variant="label">Your cost: {dollars(item.cost)}</Txt>
          <Txt variant="small" tone="muted">
            Buyers never see it.
          </Txt>
        </Column>
        <Button
          small
          variant="link"
          title="Edit"
          label="Edit cost"
          style={styles.edit}
          onPress={() => setEditing(true)}
        />
      </Row>
      {profits.map(({ market, profit }) => (
        <Row key={market} spread wrap>
          <Txt variant="small">
            {profit < 0 ? 'Loss' : 'Profit'} on {marketById(market).name}
          </Txt>
          <Profit cents={profit} />
        </Row>
      ))}
      {profits.length > 0 ? (
        <Txt variant="caption" tone="muted">
          After fees and cost, before shipping and sales tax.
        </Txt>
      ) : null}
      {editing ? (
        <AmountSheet
          title="Your cost"
          label="What you paid"
          cents={item.cost}
          onSave={(cost) => edit((latest) => ({ ...latest, cost }))}
          onClose={() => setEditing(false)}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: Radius.md },
  edit: { margin: -Spacing.sm },
});
