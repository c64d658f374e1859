// One earlier haul.
import { useMemo } from 'react';
import EmptyState from '../components/EmptyState';
import HaulList from '../components/haul/HaulList';
import useRecord from '../hooks/useRecord';
import useRecords from '../hooks/useRecords';
import { itemsOfHaul } from '../utils/hauls';

export default function PastHaulScreen({ route }) {
  const haul = useRecord('hauls', route.params.haulId);
  const stock = useRecords('items');
  const items = useMemo(() => itemsOfHaul(stock ?? [], haul), [stock, haul]);
  const empty = (
    <EmptyState
      icon="bag-handle-outline"
      title="Nothing left in this haul"
      hint="Every item has been taken out."
    />
  );
  return <HaulList haul={haul} items={items} empty={empty} />;
}
