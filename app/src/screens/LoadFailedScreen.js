// Shown in place of the app when the account's data can't be opened. Nothing is written meanwhile.
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import useSession from '../hooks/useSession';
import { messageFor } from '../utils/errors';

export default function LoadFailedScreen({ error }) {
  const session = useSession();
  return (
    <Screen headerless>
      <EmptyState
        icon="file-tray-full-outline"
        title="Your data couldn’t be opened"
        hint={`${messageFor(error)} Nothing has been changed.`}
        action={{ title: 'Try again', onPress: session.restore }}
      />
      <Button variant="link" title="Sign out" onPress={session.signOut} />
    </Screen>
  );
}
