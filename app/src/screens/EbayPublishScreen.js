import Screen from '../components/Screen';

export default function EbayPublishScreen() {
  return <Screen />;
}
