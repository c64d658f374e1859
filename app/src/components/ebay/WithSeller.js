// Shows `children(setup)` once the seller can list on eBay, and until then the step that stands in the way.
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useRemote from '../../hooks/useRemote';
import useUser from '../../hooks/useUser';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Notice from '../Notice';
import Screen from '../Screen';
import ConnectEbay from './ConnectEbay';
import SetupForm from './SetupForm';
import WaitForEbay from './WaitForEbay';

const OBSTACLES = {
  unregistered: {
    icon: 'id-card-outline',
    title: 'Finish signing up as a seller',
    hint: 'eBay needs to confirm who you are and where to send your money. Do that once on eBay, then check again.',
  },
  pending: {
    icon: 'hourglass-outline',
    title: 'eBay is getting your account ready',
    hint: 'We asked eBay to let you save shipping and return settings. That happens once and can take up to a day.',
  },
};

function Connected({ action, children }) {
  const { ebay } = useAccount();
  const setup = useStore(ebay.store, (state) => state.setup);
  const remote = useRemote(ebay.loadSetup);
  const openEbay = useAction(() => Linking.openURL(setup.sellingUrl));

  if (!setup) return <WaitForEbay remote={remote} action={action} />;
  if (setup.state === 'ready') return children(setup);
  if (setup.state === 'needed') return <SetupForm setup={setup} />;
  const footer = (
    <>
      <Notice error={remote.error} />
      {setup.state === 'unregistered' ? (
        <Button title="Open eBay" role="link" onPress={openEbay.run} />
      ) : null}
      <Button title="Check again" variant="outline" busy={remote.loading} onPress={remote.reload} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState {...OBSTACLES[setup.state]} />
    </Screen>
  );
}

/** `action` is what the seller came to do. With one, connecting starts at once. */
export default function WithSeller({ action, children }) {
  const { ebayAvailable, ebayConnected } = useUser();
  if (!ebayAvailable) {
    return (
      <Screen>
        <EmptyState
          icon="copy-outline"
          title="eBay publishing isn’t switched on"
          hint="You can still list there. Publish to eBay, in any listing, opens a guide with everything ready to copy."
        />
      </Screen>
    );
  }
  return ebayConnected ? (
    <Connected action={action}>{children}</Connected>
  ) : (
    <ConnectEbay startsAtOnce={Boolean(action)} />
  );
}
