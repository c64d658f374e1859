import Screen from '../components/Screen';

export default function GiftScreen() {
  return <Screen />;
}
