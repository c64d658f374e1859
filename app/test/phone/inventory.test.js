// What a browser can't show of the inventory: pulling to refresh, and being launched by a reminder.
import { RefreshControl } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { seedAccount } from '../../../dev/app/seeding';
import App from '../../App';
import { memoryServices } from '../support/memoryServices';
import { NEW_YEAR, soldItem, stockItem } from '../support/stock';

jest.mock('expo-camera', () => {
  const permission = [{ granted: true }, async () => ({}), async () => ({})];
  return { CameraView: 'CameraView', useCameraPermissions: () => permission };
});

const USER = { id: 'seller', isPro: false, freeChecksUsed: 0, ebayAvailable: true, ebayConnected: true };
const find = (text) => screen.findByText(text, {}, { timeout: 30_000 });

async function phoneWith(item) {
  const services = memoryServices();
  services.api.replies['GET /account'] = () => ({ user: USER });
  services.api.replies['GET /ebay/sales'] = () => ({ sales: [], readAt: NEW_YEAR });
  const records = { settings: [{ id: 'main', onboarded: true }], items: [item] };
  await seedAccount(services, { token: 'token', user: USER, records });
  return services;
}

test('pulling down brings in a sale from eBay, and offline says why it can’t', async () => {
  const services = await phoneWith(stockItem(1, { on: [{ market: 'ebay', externalId: '1100' }, 'depop'] }));
  const pull = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  render(<App services={services} />);
  fireEvent.press(await find('Inventory'));
  await find('Live 1');

  const sale = {
    itemId: 'item-1',
    listingId: '1100',
    orderId: '12-345',
    price: 4000,
    fee: 600,
    soldAt: NEW_YEAR,
  };
  services.api.replies['GET /ebay/sales'] = () => ({ sales: [sale], readAt: NEW_YEAR });
  await pull();
  expect(await find('A sold item is still listed on Depop')).toBeOnTheScreen();

  act(() => services.presence.setOnline(false));
  await pull();
  expect(await find('You’re offline. Your inventory still works.')).toBeOnTheScreen();
});

test('the reminder that launches the app opens its checklist once the stock has loaded', async () => {
  const services = await phoneWith(soldItem(1, { on: ['depop'] }));
  services.reminders.onOpen = (listener) => {
    listener('item-1');
    return () => {};
  };
  render(<App services={services} />);
  await find('Your profit');
  expect(screen.getByLabelText('Removed from Depop')).not.toBeChecked();
});
