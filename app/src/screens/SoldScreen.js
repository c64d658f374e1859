import Screen from '../components/Screen';

export default function SoldScreen() {
  return <Screen />;
}
