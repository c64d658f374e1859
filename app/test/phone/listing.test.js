// What the browser can't show of the editor and the guides: the keyboard, and a phone that says no.
import { DeviceEventEmitter } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import PromptProvider from '../../src/components/PromptProvider';
import { AccountContext } from '../../src/context/SessionContext';
import GuideScreen from '../../src/screens/GuideScreen';
import ListingScreen from '../../src/screens/ListingScreen';
import { itemWith, photosOf } from '../support/listings';
import { memoryServices } from '../support/memoryServices';
import { settle, startPhone } from '../support/phone';

jest.mock('expo-clipboard', () => ({ setStringAsync: async () => false }));
jest.mock('../../src/services/pictures', () => ({}));

const Stack = createNativeStackNavigator();
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

async function show(Screen, fields, services) {
  const { account } = await startPhone({ services: memoryServices(services) });
  const item = itemWith({ title: 'Mug', askingPrice: 900, photos: photosOf('front', 'tag'), ...fields });
  await account.records.change((draft) => draft.put('items', item));
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <AccountContext value={account}>
        <PromptProvider>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen
                name="Shown"
                component={Screen}
                initialParams={{ itemId: item.id, market: 'mercari' }}
              />
            </Stack.Navigator>
          </NavigationContainer>
        </PromptProvider>
      </AccountContext>
    </SafeAreaInsetsContext>,
  );
  await act(settle);
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
}

test('the editor’s footer steps aside for the keyboard', async () => {
  await show(ListingScreen);
  const keyboard = { endCoordinates: { screenY: 500, height: 300 } };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboard));
  expect(screen.queryByText('Publish to eBay')).toBeNull();
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboard));
  expect(screen.getByText('Publish to eBay')).toBeOnTheScreen();
});

test('a refused camera roll leads to settings, and a refused copy is not called copied', async () => {
  const systemSettings = { open: jest.fn() };
  await show(GuideScreen, {}, { cameraRoll: { save: async () => false }, systemSettings });
  await press('Save 2 photos to camera roll');
  await press('Settings');
  expect(systemSettings.open).toHaveBeenCalled();

  await press('Copy title');
  expect(screen.getByText(/Press and hold the text/)).toBeOnTheScreen();
  expect(screen.queryByText('Copied')).toBeNull();
});

test('a guide offers nothing to copy while a field needs confirming', async () => {
  await show(GuideScreen, { needsConfirm: ['brand'] });
  expect(screen.getByText('To post, confirm the brand.')).toBeOnTheScreen();
  expect(screen.queryByText('Copy')).toBeNull();
});
