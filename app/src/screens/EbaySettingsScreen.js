import Screen from '../components/Screen';

export default function EbaySettingsScreen() {
  return <Screen />;
}
