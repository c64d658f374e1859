// The four tabs.
import { StyleSheet } from 'react-native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { Colors, FontSize, Size, Spacing } from '../constants/theme';
import useEbayNews from '../hooks/useEbayNews';
import useReminderTaps from '../hooks/useReminderTaps';
import useSetAsideReport from '../hooks/useSetAsideReport';
import CheckScreen from '../screens/CheckScreen';
import HaulScreen from '../screens/HaulScreen';
import InventoryScreen from '../screens/InventoryScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { HEADER_OPTIONS } from './options';

const Tab = createBottomTabNavigator();

const TABS = [
  ['Check', CheckScreen, 'scan'],
  ['Haul', HaulScreen, 'bag-handle'],
  ['Inventory', InventoryScreen, 'shirt'],
  ['Settings', SettingsScreen, 'settings'],
];

const NEWS_DOT = {
  tabBarBadge: '',
  tabBarBadgeStyle: { minWidth: Spacing.snug, height: Spacing.snug },
  tabBarAccessibilityLabel: 'Inventory, news from eBay',
};

export default function TabNavigator() {
  const insets = useSafeAreaInsets();
  const newSales = useEbayNews();
  useReminderTaps();
  useSetAsideReport();

  return (
    <Tab.Navigator
      screenOptions={{
        ...HEADER_OPTIONS,
        tabBarInactiveTintColor: Colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        headerTitleAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: Size.tabBar + insets.bottom },
      }}
    >
      {TABS.map(([name, component, icon]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            headerShown: name !== 'Check',
            tabBarAccessibilityLabel: name,
            ...(name === 'Inventory' && newSales > 0 && NEWS_DOT),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size="lg" tone={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: FontSize.xs, fontWeight: '700' },
});
