// One item of a haul. Tapping it opens its listing.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { Colors, Size, Spacing } from '../../constants/theme';
import useSettings from '../../hooks/useSettings';
import { shortDollars } from '../../services/formats';
import { expectedProfit } from '../../utils/hauls';
import { coverOf, titleOf } from '../../utils/items';
import Card from '../Card';
import Column from '../Column';
import Photo from '../Photo';
import Profit from '../Profit';
import Tappable from '../Tappable';
import Txt from '../Txt';

function HaulRow({ item, onEditCost }) {
  const navigation = useNavigation();
  const profit = expectedProfit(item, useSettings());

  return (
    <Card flush style={styles.card}>
      <Tappable onPress={() => navigation.navigate('Listing', { itemId: item.id })} style={styles.item}>
        <Photo name={coverOf(item)} />
        <Column gap="xxs" grow>
          <Txt bold numberOfLines={2}>
            {titleOf(item)}
          </Txt>
          <Txt variant="small" tone="muted">
            Paid {shortDollars(item.cost)}
            {item.state === 'sold' ? ' · Sold' : ''}
            {profit === null ? ' · No estimate' : ''}
          </Txt>
          {profit === null ? null : <Profit signed cents={profit} />}
        </Column>
      </Tappable>
      <Tappable label={`Edit cost of ${titleOf(item)}`} onPress={() => onEditCost(item)} style={styles.edit}>
        <Txt variant="label" tone="accent" center>
          {'Edit\ncost'}
        </Txt>
      </Tappable>
    </Card>
  );
}

export default memo(HaulRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  item: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: Spacing.snug, padding: Spacing.snug },
  edit: {
    justifyContent: 'center',
    minWidth: Size.mainButton,
    marginVertical: Spacing.snug,
    paddingHorizontal: Spacing.snug,
    borderLeftWidth: 1,
    borderLeftColor: Colors.border,
  },
});
