// The sold item over its profit. When `compact`, the photo stands beside the title.
import { StyleSheet, View } from 'react-native';
import { Size, Spacing } from '../../constants/theme';
import { coverOf, titleOf } from '../../utils/items';
import { soldProfit } from '../../utils/sales';
import Column from '../Column';
import Photo from '../Photo';
import Profit from '../Profit';
import Txt from '../Txt';

export default function SoldHead({ item, compact }) {
  const profit = soldProfit(item);
  return (
    <Column>
      <View style={[styles.item, compact && styles.sideBySide]}>
        <Photo name={coverOf(item)} size={compact ? Size.target : Size.photo} />
        <Txt bold center={!compact} numberOfLines={2} style={styles.title}>
          {titleOf(item)}
        </Txt>
      </View>
      <Column center gap="xxs" accessible role="status">
        <Txt variant="small" tone="muted">
          {profit < 0 ? 'Your loss' : 'Your profit'}
        </Txt>
        <Profit variant="hero" cents={profit} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', justifyContent: 'center', gap: Spacing.sm },
  sideBySide: { flexDirection: 'row' },
  title: { flexShrink: 1, minWidth: 0 },
});
