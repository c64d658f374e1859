// Every screen of a signed-in account: onboarding until that is done, then the tabs and their details.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import useAccount from '../hooks/useAccount';
import BackupScreen from '../screens/BackupScreen';
import EbayPublishScreen from '../screens/EbayPublishScreen';
import EbaySettingsScreen from '../screens/EbaySettingsScreen';
import FeesScreen from '../screens/FeesScreen';
import GiftScreen from '../screens/GiftScreen';
import GuideScreen from '../screens/GuideScreen';
import ImportScreen from '../screens/ImportScreen';
import ItemScreen from '../screens/ItemScreen';
import ListingScreen from '../screens/ListingScreen';
import LoadFailedScreen from '../screens/LoadFailedScreen';
import MarketplacesScreen from '../screens/MarketplacesScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import PastHaulScreen from '../screens/PastHaulScreen';
import PastHaulsScreen from '../screens/PastHaulsScreen';
import PaywallScreen from '../screens/PaywallScreen';
import PrivacyNoticeScreen from '../screens/PrivacyNoticeScreen';
import RecentScreen from '../screens/RecentScreen';
import ScanResultsScreen from '../screens/ScanResultsScreen';
import SoldScreen from '../screens/SoldScreen';
import VerdictScreen from '../screens/VerdictScreen';
import { SCREEN_OPTIONS } from './options';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const DETAIL_SCREENS = [
  ['Verdict', VerdictScreen, 'Verdict'],
  ['ScanResults', ScanResultsScreen, 'Scan results'],
  ['Recent', RecentScreen, 'Recent checks'],
  ['PastHauls', PastHaulsScreen, 'Past hauls'],
  ['PastHaul', PastHaulScreen, 'Past haul'],
  ['Listing', ListingScreen, 'Listing'],
  ['Guide', GuideScreen, 'Guide'],
  ['Gift', GiftScreen, 'Gift post'],
  ['EbayPublish', EbayPublishScreen, 'Publish to eBay'],
  ['Item', ItemScreen, 'Item'],
  ['Sold', SoldScreen, 'Sold'],
  ['Marketplaces', MarketplacesScreen, 'Marketplaces'],
  ['Fees', FeesScreen, 'Selling fees'],
  ['EbaySettings', EbaySettingsScreen, 'eBay'],
  ['Import', ImportScreen, 'Import stock'],
  ['Backup', BackupScreen, 'Backup'],
  ['Privacy', PrivacyNoticeScreen, 'Privacy'],
];

export default function AccountNavigator() {
  const { records } = useAccount();
  const loadError = useStore(records.store, (state) => state.loadError);
  const onboarded = useStore(records.store, ({ loaded }) =>
    loaded.settings ? records.settings().onboarded : null,
  );
  if (loadError) return <LoadFailedScreen error={loadError} />;
  if (onboarded === null) return null;
  if (!onboarded) return <OnboardingScreen />;

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false, title: 'Home' }} />
      {DETAIL_SCREENS.map(([name, component, title]) => (
        <Stack.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{
          title: 'Flipwren Pro',
          presentation: 'fullScreenModal',
          headerBackVisible: false,
        }}
      />
    </Stack.Navigator>
  );
}
