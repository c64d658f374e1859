// One item of the inventory. A sold one opens its Sold summary, any other its detail.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { marketById } from '@flipwren/common/markets';
import { Size, Spacing } from '../../constants/theme';
import { dayName, shortDollars } from '../../services/formats';
import { daysAgo } from '../../services/stockFormats';
import { coverOf, titleOf } from '../../utils/items';
import { listedSince, openPostings } from '../../utils/postings';
import { soldProfit } from '../../utils/sales';
import { binName } from '../../utils/stockSearch';
import Badge from '../Badge';
import Card from '../Card';
import Column from '../Column';
import Photo from '../Photo';
import Profit from '../Profit';
import Row from '../Row';
import Txt from '../Txt';

function detailOf(item) {
  if (item.soldAt) return `Sold for ${shortDollars(item.soldPrice)} · ${dayName(item.soldAt)}`;
  const age =
    item.state === 'live' ? `Listed ${daysAgo(listedSince(item))}` : `Added ${daysAgo(item.createdAt)}`;
  return item.bin ? `${binName(item.bin)} · ${age.toLowerCase()}` : age;
}

function chipsOf(item) {
  const listedOn = openPostings(item).map(({ market }) => marketById(market).name);
  if (!item.soldAt) return listedOn.map((text) => ({ text }));
  return [
    ...(item.soldMarket ? [{ text: marketById(item.soldMarket).name, tone: 'good' }] : []),
    ...listedOn.map((name) => ({ text: `Still on ${name}`, tone: 'warning' })),
  ];
}

function StockRow({ item }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate(item.soldAt ? 'Sold' : 'Item', { itemId: item.id });

  return (
    <Card snug onPress={open} style={styles.card}>
      <Photo name={coverOf(item)} size={Size.thumb + Spacing.snug} />
      <Column gap="xs" grow>
        <Row top wrap style={styles.head}>
          <Txt bold numberOfLines={2} style={styles.title}>
            {titleOf(item)}
          </Txt>
          {item.soldAt || item.askingPrice == null ? null : <Txt bold>{shortDollars(item.askingPrice)}</Txt>}
        </Row>
        <Txt variant="small" tone="muted" numberOfLines={2}>
          {detailOf(item)}
        </Txt>
        {item.state === 'draft' ? null : (
          <Row wrap gap="xs">
            {chipsOf(item).map((chip) => (
              <Badge key={chip.text} {...chip} />
            ))}
            {item.soldAt ? <Profit signed cents={soldProfit(item)} style={styles.profit} /> : null}
          </Row>
        )}
      </Column>
    </Card>
  );
}

export default memo(StockRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: Spacing.snug },
  head: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  profit: { marginLeft: 'auto' },
});
