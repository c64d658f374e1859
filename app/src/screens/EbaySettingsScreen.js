// The eBay connection, and the shipping and returns that new listings start with.
import SetupForm from '../components/ebay/SetupForm';
import WithSeller from '../components/ebay/WithSeller';
import useAccount from '../hooks/useAccount';
import useAction from '../hooks/useAction';
import useHeaderAction from '../hooks/useHeaderAction';
import usePrompts from '../hooks/usePrompts';
import useUser from '../hooks/useUser';

export default function EbaySettingsScreen({ navigation }) {
  const { ebay } = useAccount();
  const { ebayAvailable, ebayConnected } = useUser();
  const { confirm, toast } = usePrompts();

  const disconnect = useAction(async () => {
    const sure = await confirm({
      title: 'Disconnect eBay?',
      message: 'Your listings stay up, but Flipwren can’t change them, end them or notice their sales.',
      action: 'Disconnect',
      danger: true,
    });
    if (sure) await ebay.disconnect();
  });
  useHeaderAction({
    title: ebayAvailable && ebayConnected ? 'Disconnect' : null,
    disabled: disconnect.busy,
    onPress: disconnect.run,
  });

  function leave() {
    toast('eBay settings saved');
    if (navigation.isFocused()) navigation.goBack();
  }

  return <WithSeller>{(setup) => <SetupForm setup={setup} onSaved={leave} />}</WithSeller>;
}
