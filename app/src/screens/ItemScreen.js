import Screen from '../components/Screen';

export default function ItemScreen() {
  return <Screen />;
}
