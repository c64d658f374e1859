// The adapters for notifications, the library, the network, the keychain and the browser, with Expo's calls mocked.
import * as MediaLibrary from 'expo-media-library';
import * as Network from 'expo-network';
import * as Notifications from 'expo-notifications';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState } from 'react-native';
import { cameraRoll } from '../../src/services/cameraRoll';
import { consentWindow } from '../../src/services/consentWindow';
import { presence } from '../../src/services/presence';
import { createReminders } from '../../src/services/reminders';
import { token } from '../../src/services/token';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const settle = () => new Promise(setImmediate);

beforeEach(() => jest.clearAllMocks());

describe('reminders', () => {
  const tapOn = (identifier) => ({ notification: { request: { identifier } } });

  test('repeat every 24 hours on the channel that is made before asking', async () => {
    const reminders = createReminders();
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
    expect(await reminders.allow()).toBe(true);
    const { calls, invocationCallOrder } = Notifications.setNotificationChannelAsync.mock;
    expect(invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );

    const reminder = { id: 'item-1', title: 'Take it down', body: 'Still on Depop' };
    await reminders.schedule(reminder);
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(request.trigger).toEqual({
      type: 'timeInterval',
      seconds: 86_400,
      repeats: true,
      channelId: calls[0][0],
    });
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);
    expect(await reminders.pending()).toEqual([reminder]);
  });

  test.each([
    ['allow', false],
    ['isAllowed', true],
  ])('%s doesn’t prompt when canAskAgain is %p', async (method, canAskAgain) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });
    expect(await createReminders()[method]()).toBe(false);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('the tap that launched the app is heard and forgotten, and so are later ones', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('launch'));
    const heard = [];
    createReminders().onOpen((id) => heard.push(id));
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn('later'));
    expect(heard).toEqual(['launch', 'later']);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  });
});

test('the camera roll asks only to add, saves in order, and saves nothing when refused', async () => {
  MediaLibrary.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await cameraRoll.save(['file:///refused.jpg'])).toBe(false);
  expect(await cameraRoll.save(['file:///1.jpg', 'file:///2.jpg'])).toBe(true);
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
  expect(MediaLibrary.Asset.create.mock.calls).toEqual([['file:///1.jpg'], ['file:///2.jpg']]);
});

describe('presence', () => {
  test('a link of unknown kind counts as online', async () => {
    Network.getNetworkStateAsync.mockResolvedValueOnce({ type: 'UNKNOWN', isConnected: false });
    const heard = [];
    presence.watchNetwork((online) => heard.push(online));
    await settle();
    expect(heard).toEqual([true]);
  });

  test('a slow first reading doesn’t undo a newer change', async () => {
    const heard = [];
    presence.watchNetwork((online) => heard.push(online));
    Network.addNetworkStateListener.mock.lastCall[0]({ type: 'NONE', isConnected: false });
    await settle();
    expect(heard).toEqual([false]);
  });

  test('only coming to the front is heard', () => {
    const listener = jest.fn();
    presence.watchForeground(listener);
    ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('the token is saved, read and cleared', async () => {
  await token.save('secret');
  expect(await token.read()).toBe('secret');
  await token.clear();
  expect(await token.read()).toBeNull();
});

test.each([
  [{ type: 'success', url: 'flipwren://ebay?ticket=1' }, 'flipwren://ebay?ticket=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('the consent window turns %j into %p', async (result, expected) => {
  openAuthSessionAsync.mockResolvedValue(result);
  expect(await consentWindow.open('https://consent.example')).toBe(expected);
  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://consent.example', 'flipwren://ebay');
});
