// The way on from a finished import or restore.
import { useNavigation } from '@react-navigation/native';
import Button from '../Button';

export default function SeeInventory() {
  const navigation = useNavigation();
  return <Button title="See inventory" onPress={() => navigation.popTo('Tabs', { screen: 'Inventory' })} />;
}
