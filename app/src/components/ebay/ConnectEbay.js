// Invites the seller to connect eBay, or to reconnect it. With `startsAtOnce` it opens eBay's page unasked.
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useOnline from '../../hooks/useOnline';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Notice from '../Notice';
import Screen from '../Screen';
import OfflineNotice from './OfflineNotice';

const FIRST_TIME = {
  title: 'Connect your eBay account',
  hint: 'Publish in a tap, and have sales marked for you. You sign in on eBay’s own page, so Flipwren never sees your password.',
};
const AGAIN = {
  title: 'Your eBay sign-in has ended',
  hint: 'Your drafts and listings are as you left them. Sign in to eBay again to carry on.',
};

export default function ConnectEbay({ startsAtOnce }) {
  const { ebay } = useAccount();
  const online = useOnline();
  const signInEnded = useStore(ebay.store, (state) => state.signInEnded);
  const connect = useAction(ebay.connect, { inline: true });

  const begin = useEffectEvent(() => startsAtOnce && online && !signInEnded && connect.run());
  useEffect(() => {
    begin();
  }, []);

  const footer = (
    <>
      {online ? <Notice error={connect.error} /> : <OfflineNotice />}
      <Button
        title={signInEnded ? 'Reconnect eBay' : 'Connect eBay'}
        busy={connect.busy}
        disabled={!online}
        onPress={connect.run}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState icon="link-outline" {...(signInEnded ? AGAIN : FIRST_TIME)} />
    </Screen>
  );
}
