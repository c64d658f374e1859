import Screen from '../components/Screen';

export default function ListingScreen() {
  return <Screen />;
}
