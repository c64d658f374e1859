import Screen from '../components/Screen';

export default function InventoryScreen() {
  return <Screen />;
}
