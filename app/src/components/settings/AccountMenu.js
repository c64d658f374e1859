// Settings: password, privacy, signing out and deleting the account.
import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import useAction from '../../hooks/useAction';
import usePrompts from '../../hooks/usePrompts';
import useSession from '../../hooks/useSession';
import useUser from '../../hooks/useUser';
import Menu from '../Menu';
import MenuRow from '../MenuRow';
import PasswordSheet from './PasswordSheet';

export default function AccountMenu() {
  const navigation = useNavigation();
  const session = useSession();
  const { confirm } = usePrompts();
  const { email, hasPassword } = useUser();
  const [settingPassword, setSettingPassword] = useState(false);
  const passwordTitle = hasPassword ? 'Change password' : 'Set a password';

  const deleteAccount = useAction(async () => {
    const sure = await confirm({
      title: 'Delete your account?',
      message:
        'Your account, and every check, item and photo on this phone, will be gone for good. Listings stay up on their marketplaces, and a subscription must be canceled in your phone’s store settings.',
      action: 'Delete everything',
      danger: true,
    });
    if (sure) await session.deleteAccount();
  });

  return (
    <>
      <Menu title="Account">
        <MenuRow icon="key-outline" title={passwordTitle} onPress={() => setSettingPassword(true)} />
        <MenuRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <MenuRow
          icon="log-out-outline"
          tone="muted"
          title="Sign out"
          detail={email}
          endIcon={null}
          onPress={session.signOut}
        />
        <MenuRow
          icon="trash-outline"
          tone="bad"
          title="Delete account"
          endIcon={null}
          busy={deleteAccount.busy}
          onPress={deleteAccount.run}
        />
      </Menu>
      {settingPassword ? (
        <PasswordSheet title={passwordTitle} onClose={() => setSettingPassword(false)} />
      ) : null}
    </>
  );
}
