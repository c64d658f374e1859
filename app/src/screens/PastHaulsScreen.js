// Earlier hauls, with their totals.
import { useMemo } from 'react';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import MenuRow from '../components/MenuRow';
import Screen from '../components/Screen';
import useRecords from '../hooks/useRecords';
import useSettings from '../hooks/useSettings';
import { counted, dayName, dollars } from '../services/formats';
import { pastHauls } from '../utils/hauls';

export default function PastHaulsScreen({ navigation }) {
  const hauls = useRecords('hauls');
  const stock = useRecords('items');
  const settings = useSettings();
  const past = useMemo(() => pastHauls(hauls ?? [], stock ?? [], settings), [hauls, stock, settings]);

  const renderItem = ({ item: { id, createdAt, totals } }) => (
    <Card flush>
      <MenuRow
        icon="bag-check-outline"
        title={`${dayName(createdAt)} · ${counted(totals.count, 'item')}`}
        detail={`Paid ${dollars(totals.cost)} · Expected profit ${dollars(totals.profit)}`}
        onPress={() => navigation.navigate('PastHaul', { haulId: id })}
      />
    </Card>
  );

  return (
    <Screen list={{ data: past, renderItem }}>
      {past.length === 0 ? (
        <EmptyState
          icon="bag-check-outline"
          title="No past hauls"
          hint="A haul moves here when you start a new one."
        />
      ) : null}
    </Screen>
  );
}
