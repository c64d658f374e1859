// The release entry, with the real adapters and screens, from sign-in through each tab.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createApiClient } from '../../src/services/api';
import '../../index';

const USER = { id: 'ann', email: 'ann@example.com', isPro: false, freeChecksUsed: 1, freeListingsUsed: 0 };

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://api.example.com' } } }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.fn().mockReturnValue([{ granted: true }, async () => ({}), async () => ({})]),
}));
jest.mock('../../src/services/api', () => ({
  createApiClient: jest.fn().mockReturnValue({ send: jest.fn() }),
}));

const press = async (name) => fireEvent.press(await screen.findByText(name, {}, { timeout: 30_000 }));
const seen = async (text) => expect(await screen.findByText(text, {}, { timeout: 30_000 })).toBeOnTheScreen();

test('signs in against the configured server and shows every tab, with nothing in the console', async () => {
  const complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level));
  expect(createApiClient.mock.calls).toEqual([['https://api.example.com']]);
  createApiClient().send.mockResolvedValue({ token: 'token', user: USER });
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);

  await press('Use a password instead');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), USER.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  await press('Sign in');
  await press('Start checking');
  await seen('2 free checks left');
  await press('Haul');
  await seen('Your haul is empty');
  await press('Inventory');
  await seen('Your inventory is empty');
  await press('Settings');
  await seen('Minimum profit');

  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
