// Settings: the subscription's status, and restoring it.
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { NOTHING_TO_RESTORE, standingOf } from '../../content/plans';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import usePrompts from '../../hooks/usePrompts';
import useUser from '../../hooks/useUser';
import Menu from '../Menu';
import MenuRow from '../MenuRow';

export default function PlanMenu() {
  const navigation = useNavigation();
  const { subscription } = useAccount();
  const { tell, toast } = usePrompts();
  const user = useUser();
  const { status } = useStore(subscription.store);
  const restore = useAction(async () => {
    if (await subscription.restore()) toast('Pro is restored');
    else tell({ title: 'Nothing to restore', message: NOTHING_TO_RESTORE });
  });

  return (
    <Menu title="Subscription">
      <MenuRow
        icon="ribbon-outline"
        tone={user.isPro ? 'good' : 'accent'}
        title={user.isPro ? 'Flipwren Pro' : 'Free plan'}
        detail={standingOf(user, status)}
        onPress={() => navigation.navigate('Paywall')}
      />
      <MenuRow
        icon="refresh-outline"
        title="Restore purchases"
        endIcon={null}
        busy={restore.busy}
        onPress={restore.run}
      />
    </Menu>
  );
}
