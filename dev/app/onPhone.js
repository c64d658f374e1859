// The dev entry on a phone: the release's own adapters, aimed at the computer that serves the bundle.
import Constants from 'expo-constants';
import { createPhoneServices } from '../../app/src/services/phone';
import { withDevParts } from './devParts';

export function setUp() {
  const [computer] = Constants.expoConfig.hostUri.split(':');
  return withDevParts(createPhoneServices(`http://${computer}:${process.env.EXPO_PUBLIC_API_PORT}`));
}
