// Chooses between signing in and the signed-in account's screens, which start afresh for each account.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { AccountContext } from '../context/SessionContext';
import useSession from '../hooks/useSession';
import PrivacyNoticeScreen from '../screens/PrivacyNoticeScreen';
import SignInScreen from '../screens/SignInScreen';
import AccountNavigator from './AccountNavigator';
import { NAVIGATION_THEME, SCREEN_OPTIONS } from './options';

const Stack = createNativeStackNavigator();

export default function AppNavigator() {
  const { restored, account } = useStore(useSession().store);
  if (!restored) return null;

  return (
    <NavigationContainer key={account?.id} theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      {account ? (
        <AccountContext value={account}>
          <AccountNavigator />
        </AccountContext>
      ) : (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ headerShown: false, presentation: 'modal' }}
          />
          <Stack.Screen name="Privacy" component={PrivacyNoticeScreen} options={{ presentation: 'card' }} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
