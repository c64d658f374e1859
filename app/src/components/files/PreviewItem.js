// One item as it was read, with its dates spelled out so that a misreading would show.
import { StyleSheet } from 'react-native';
import { marketById } from '@flipwren/common/markets';
import { Spacing } from '../../constants/theme';
import { dollars, fullDate } from '../../services/formats';
import { titleOf } from '../../utils/items';
import Badge from '../Badge';
import Card from '../Card';
import Row from '../Row';
import Txt from '../Txt';

const joined = (...parts) => parts.filter(Boolean).join(' · ');

function badgesOf({ state, postings, soldPrice, soldMarket, soldAt }) {
  if (state === 'draft') return [{ text: 'Draft', tone: 'muted' }];
  if (state === 'live') return postings.map(({ market }) => ({ text: marketById(market).name }));
  const sale = [`Sold for ${dollars(soldPrice)}`, marketById(soldMarket)?.name, fullDate(soldAt)];
  return sale.filter(Boolean).map((text) => ({ text, tone: 'good' }));
}

export default function PreviewItem({ item }) {
  const { brand, size, bin, stockCode, cost, purchasedAt, askingPrice } = item;
  const details = joined(brand, size && `Size ${size}`, stockCode, bin);
  const paid = `Paid ${dollars(cost)}${purchasedAt ? ` on ${fullDate(purchasedAt)}` : ''}`;
  return (
    <Card snug accessible style={styles.card}>
      <Txt bold numberOfLines={2}>
        {titleOf(item)}
      </Txt>
      {details ? (
        <Txt variant="small" tone="muted" numberOfLines={2}>
          {details}
        </Txt>
      ) : null}
      <Txt variant="small" tone="muted">
        {joined(paid, askingPrice !== null && `Asking\u00a0${dollars(askingPrice)}`)}
      </Txt>
      <Row wrap gap="xs">
        {badgesOf(item).map((badge) => (
          <Badge key={badge.text} {...badge} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.xs, paddingHorizontal: Spacing.md },
});
