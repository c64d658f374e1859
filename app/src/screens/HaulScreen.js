// The Haul tab: what was bought on this trip.
import { useMemo } from 'react';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import HaulList from '../components/haul/HaulList';
import Loading from '../components/Loading';
import useAccount from '../hooks/useAccount';
import useAction from '../hooks/useAction';
import useHeaderAction from '../hooks/useHeaderAction';
import usePrompts from '../hooks/usePrompts';
import useRecords from '../hooks/useRecords';
import { currentHaul, itemsOfHaul } from '../utils/hauls';

export default function HaulScreen({ navigation }) {
  const account = useAccount();
  const { confirm } = usePrompts();
  const hauls = useRecords('hauls', { catchesUp: true });
  const stock = useRecords('items', { catchesUp: true });
  const haul = useMemo(() => hauls && currentHaul(hauls), [hauls]);
  const items = useMemo(() => stock && itemsOfHaul(stock, haul), [stock, haul]);

  const startNew = useAction(async () => {
    const sure = await confirm({
      title: 'Start a new haul?',
      message: 'This one moves to Past hauls. Its items stay in your inventory.',
      action: 'Start new haul',
    });
    if (sure) await account.hauls.startNew();
  });
  useHeaderAction({ title: items?.length > 0 ? 'Start new haul' : null, onPress: startNew.run });

  if (!items || !hauls) return <Loading text="Loading your haul" />;
  return (
    <HaulList
      haul={haul}
      items={items}
      empty={
        <EmptyState
          icon="bag-handle-outline"
          title="Your haul is empty"
          hint="Check an item and add it here to see what your trip costs and should earn."
          action={{ title: 'Check an item', onPress: () => navigation.navigate('Check') }}
        />
      }
      below={
        hauls.some((other) => other !== haul) ? (
          <Button variant="link" title="Past hauls" onPress={() => navigation.navigate('PastHauls')} />
        ) : null
      }
    />
  );
}
