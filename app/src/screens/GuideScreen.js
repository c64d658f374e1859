import Screen from '../components/Screen';

export default function GuideScreen() {
  return <Screen />;
}
