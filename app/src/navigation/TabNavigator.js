// The four tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import useEbayNews from '../hooks/useEbayNews';
import useReminderTaps from '../hooks/useReminderTaps';
import useSetAsideReport from '../hooks/useSetAsideReport';
import CheckScreen from '../screens/CheckScreen';
import HaulScreen from '../screens/HaulScreen';
import InventoryScreen from '../screens/InventoryScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { SCREEN_OPTIONS } from './options';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const news = useEbayNews();
  useReminderTaps();
  useSetAsideReport();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} news={news} />} screenOptions={SCREEN_OPTIONS}>
      <Tab.Screen name="Check" component={CheckScreen} options={{ headerShown: false }} />
      <Tab.Screen name="Haul" component={HaulScreen} />
      <Tab.Screen name="Inventory" component={InventoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
