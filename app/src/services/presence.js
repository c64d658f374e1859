// Tells when the phone gains or loses its network, and when the app comes back to the front.
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';

// Android calls a link of a kind it doesn't know "not connected". Only a sure "none" should hold checks back.
const isOnline = (state) => state.type !== NetworkStateType.NONE;

export const presence = {
  watchNetwork(listener) {
    let wantsFirstReading = true;
    const subscription = addNetworkStateListener((state) => {
      wantsFirstReading = false;
      listener(isOnline(state));
    });
    // iOS can take seconds over this reading, by when a change may have outdated it.
    getNetworkStateAsync()
      .then(isOnline, () => true)
      .then((online) => wantsFirstReading && listener(online));
    return () => {
      wantsFirstReading = false;
      subscription.remove();
    };
  },

  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};
