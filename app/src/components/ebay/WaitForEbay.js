// Stands in for a screen until its useRemote has data. Offline, it shows the screen's `action` disabled.
import useOnline from '../../hooks/useOnline';
import { messageFor } from '../../utils/errors';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Loading from '../Loading';
import Screen from '../Screen';

export default function WaitForEbay({ remote, action }) {
  if (!useOnline()) {
    return (
      <Screen footer={action ? <Button title={action} disabled /> : null}>
        <EmptyState
          icon="cloud-offline-outline"
          title="You’re offline"
          hint="eBay needs a connection. Nothing is lost, and this carries on when you’re back online."
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {remote.error ? (
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn’t reach eBay"
          hint={messageFor(remote.error)}
          action={{ title: 'Retry', onPress: remote.reload }}
        />
      ) : (
        <Loading text="Checking with eBay" />
      )}
    </Screen>
  );
}
