// Says where the item made from a check is now. When `linked`, it also leads there.
import { useNavigation } from '@react-navigation/native';
import useRecord from '../../hooks/useRecord';
import Notice from '../Notice';

export default function BoughtNotice({ item, linked }) {
  const navigation = useNavigation();
  const inHaul = useRecord('hauls', item.haulId)?.archived === false;
  const action = inHaul
    ? { title: 'View haul', onPress: () => navigation.popTo('Tabs', { screen: 'Haul' }) }
    : { title: 'View item', onPress: () => navigation.navigate('Item', { itemId: item.id }) };
  return (
    <Notice tone="good" text={inHaul ? 'In your haul' : 'In your inventory'} action={linked && action} />
  );
}
