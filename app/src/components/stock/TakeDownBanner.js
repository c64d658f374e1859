// Stands over the inventory while a sold item is still listed, whether or not notifications are allowed.
import { useNavigation } from '@react-navigation/native';
import { counted } from '../../services/formats';
import { marketNames, openPostings } from '../../utils/postings';
import Notice from '../Notice';

export default function TakeDownBanner({ waiting, onShowAll }) {
  const navigation = useNavigation();
  const [item] = waiting;

  return waiting.length > 1 ? (
    <Notice
      tone="warning"
      title={`${counted(waiting.length, 'sold item')} are still listed`}
      action={{ title: 'Show them', onPress: onShowAll }}
    />
  ) : (
    <Notice
      tone="warning"
      title={`A sold item is still listed on ${marketNames(openPostings(item))}`}
      action={{ title: 'Take it down', onPress: () => navigation.navigate('Sold', { itemId: item.id }) }}
    />
  );
}
