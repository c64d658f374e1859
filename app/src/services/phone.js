// Everything that the app asks of a phone, as the `services` that App takes.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { createApiClient } from './api';
import { NO_BILLING } from './billing';
import { cameraRoll } from './cameraRoll';
import { consentWindow } from './consentWindow';
import { files } from './files';
import { photoFolder } from './photoFolder';
import { presence } from './presence';
import { createReminders } from './reminders';
import { shareSheet } from './shareSheet';
import { token } from './token';

export const createPhoneServices = (apiUrl) => ({
  api: createApiClient(apiUrl),
  billing: NO_BILLING,
  cameraRoll,
  consentWindow,
  files,
  newId: randomUUID,
  photoFolder,
  presence,
  reminders: createReminders(),
  shareSheet,
  storage: AsyncStorage,
  systemSettings: { open: () => Linking.openSettings() },
  token,
  // React Native's FormData reads the file natively when given this shape.
  uploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
});
