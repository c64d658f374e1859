import Screen from '../components/Screen';

export default function BackupScreen() {
  return <Screen />;
}
